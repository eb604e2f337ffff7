import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { TitledCard } from '../../components/TitledCard';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useCredentials } from '../../services/api/credentials';
import { useInvalidate } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import { CredentialsStepper } from './CredentialsStepper';
import { LicenseRows, NameRows } from './CredentialsSummary';
import { LicenseImage } from './LicenseImage';
import { RejectionNotice } from './RejectionNotice';
import { getVerificationState } from './verificationState';

interface CredentialsProps {
  credentials: Schemas['Credentials'];
}

const illustrations = {
  pending_review: 'review',
  verified: 'success',
  rejected: 'search',
  revoked: 'privacy',
} as const;

export function CredentialsScreen(): ReactElement {
  const { t } = useTranslation('doctorProfile');
  return (
    <QueryScreen
      title={t('credentials')}
      query={useCredentials()}
      skeleton={<SkeletonCards cardCount={1} lineCount={6} />}
    >
      {credentials => (
        <CredentialsContent
          key={credentials.status}
          credentials={credentials}
        />
      )}
    </QueryScreen>
  );
}

function CredentialsContent({ credentials }: CredentialsProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const user = useCurrentUser();
  const invalidate = useInvalidate();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const state = getVerificationState(credentials);

  if (state === 'draft' || isCorrecting) {
    return <CredentialsStepper saved={credentials} />;
  }
  return (
    <Screen
      title={t('credentials')}
      onRefresh={() => invalidate('credentials')}
      footer={
        credentials.status === 'rejected' ? (
          <Button
            label={t('actions.correct')}
            onPress={() => setIsCorrecting(true)}
          />
        ) : (
          <NextStepButton credentials={credentials} />
        )
      }
    >
      <EmptyState
        illustration={illustrations[state]}
        title={t(`status.${state}.title`)}
        message={t(`status.${state}.message`, { context: credentials.sex })}
      />
      <RejectionNotice reason={credentials.reject_reason} />
      <TitledCard icon="id-card-outline" title={t('status.details')}>
        <NameRows values={credentials} />
        <LicenseRows values={credentials} />
        {credentials.license_image_path ? (
          <LicenseImage
            doctorId={user.id}
            uploadPath={credentials.license_image_path}
          />
        ) : null}
      </TitledCard>
    </Screen>
  );
}

function NextStepButton({ credentials }: CredentialsProps): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  const navigation = useNavigation();
  return credentials.has_availability ? (
    <Button label={t('common:actions.done')} onPress={navigation.goBack} />
  ) : (
    <Button
      label={t('actions.setHours')}
      onPress={() => navigation.navigate('Availability')}
    />
  );
}
