import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';

/** The reason that a staff member gave. It renders nothing without one. */
export function ReasonCard({
  reason,
}: {
  reason?: string;
}): ReactElement | null {
  const { t } = useTranslation('staff');
  return reason ? (
    <TitledCard icon="chatbox-ellipses-outline" title={t('reason.label')}>
      <Text direction="content">{reason}</Text>
    </TitledCard>
  ) : null;
}
