import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useOpenDoctors } from './useOpenDoctors';

/** Replaces a doctor's screens once the doctor is no longer verified. */
export function DoctorUnavailableScreen(): ReactElement {
  const { t } = useTranslation('doctors');
  const openDoctors = useOpenDoctors();
  return (
    <Screen title={t('detail.title')}>
      <EmptyState
        illustration="doctors"
        title={t('detail.unavailableTitle')}
        message={t('detail.unavailableMessage')}
        action={{ label: t('detail.findAnother'), onPress: openDoctors }}
      />
    </Screen>
  );
}
