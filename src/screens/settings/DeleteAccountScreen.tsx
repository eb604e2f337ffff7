import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { useActiveSession } from '../../contexts/ActiveSessionContext';
import { useIsOnline } from '../../contexts/ApiContext';
import { useCurrentUser, useSession } from '../../contexts/SessionContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useDeletionPreview } from '../../services/api/account';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { RefundDestinationSheet } from '../payment/RefundDestinationSheet';

interface PreviewProps {
  preview: Schemas['DeletionPreview'];
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useDeletionPreview();
  return (
    <QueryScreen title={t('deletion.title')} query={query}>
      {preview => <LoadedDeletion preview={preview} />}
    </QueryScreen>
  );
}

function LoadedDeletion({ preview }: PreviewProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { deleteAccount } = useSession();
  const activeSession = useActiveSession();
  const isOnline = useIsOnline();
  const deletion = useMutation({ mutationFn: deleteAccount });
  const [isConfirming, setIsConfirming] = useState(false);
  const lacksRefundDestination =
    preview.refund_egp > 0 && !preview.refund_destination;

  return (
    <Screen
      title={t('deletion.title')}
      offlineMessage={t('common:offline.action')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Notice tone="warning" message={t('deletion.warning')} />
      {preview.refund_egp > 0 && <RefundCard preview={preview} />}
      <DeletionEffects preview={preview} />
      <TitledCard icon="archive-outline" title={t('deletion.retainedTitle')}>
        <Text variant="bodySmall">{t('deletion.retained')}</Text>
      </TitledCard>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirmAction')}
        cancelLabel={t('deletion.keep')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(activeSession)}
        onClose={() => setIsConfirming(false)}
      >
        {lacksRefundDestination && (
          <Notice tone="warning" message={t('deletion.noDestination')} />
        )}
      </ConfirmSheet>
    </Screen>
  );
}

function RefundCard({ preview }: PreviewProps): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'payment']);
  const { formatMoney } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const destination = preview.refund_destination;

  return (
    <TitledCard icon="cash-outline" title={t('deletion.refundTitle')}>
      <Text variant="bodySmall">
        {t('deletion.refund', { amount: formatMoney(preview.refund_egp) })}
      </Text>
      {destination && (
        <InfoRow
          label={t(`payment:methods.${destination.method}`)}
          value={destination.address}
          valueDirection="ltr"
        />
      )}
      <Button
        variant={destination ? 'outline' : 'primary'}
        size="compact"
        label={
          destination ? t('common:actions.edit') : t('deletion.addDestination')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <RefundDestinationSheet
        isVisible={isSheetOpen}
        destination={destination}
        onClose={() => setIsSheetOpen(false)}
      />
    </TitledCard>
  );
}

function DeletionEffects({ preview }: PreviewProps): ReactElement {
  const { t } = useTranslation('settings');
  const { role } = useCurrentUser();
  const count = preview.upcoming_appointment_count;

  return (
    <Card>
      <SectionHeader title={t('deletion.effectsTitle')} />
      {count > 0 && (
        <EffectRow
          icon="calendar-outline"
          text={t('deletion.appointments', { count })}
        />
      )}
      {count > 0 && role === 'doctor' && (
        <EffectRow icon="cash-outline" text={t('deletion.patientsRefunded')} />
      )}
      <EffectRow
        icon="trash-outline"
        text={t(`deletion.removed.${role ?? 'other'}`)}
      />
    </Card>
  );
}

function EffectRow({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.effect}>
      <IconCircle icon={icon} tone="danger" size={36} />
      <Text variant="bodySmall" style={styles.effectText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  effect: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  effectText: { flex: 1 },
});
