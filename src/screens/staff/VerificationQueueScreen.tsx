import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SearchBar } from '../../components/SearchBar';
import { Segments } from '../../components/Segments';
import { useSearchText } from '../../components/useSearchText';
import { useStaffDoctors } from '../../services/api/staffDoctors';
import { spacing } from '../../styles/tokens';
import { QueueScreen } from './QueueScreen';
import { StaffDoctorCard } from './StaffDoctorCard';

const STATUSES = ['pending_review', 'verified', 'rejected'] as const;

const emptyIllustrations = {
  search: 'search',
  pending_review: 'success',
  verified: 'doctors',
  rejected: 'review',
} as const;

export function VerificationQueueScreen(): ReactElement {
  const { t } = useTranslation('staff');
  const [status, setStatus] =
    useState<(typeof STATUSES)[number]>('pending_review');
  const { query: searchQuery, inputProps } = useSearchText();
  const emptyVariant = searchQuery ? 'search' : status;

  return (
    <QueueScreen
      title={t('queues.verification.title')}
      subtitle={t('queues.verification.order')}
      query={useStaffDoctors(status, searchQuery)}
      getItemId={item => item.doctor.id}
      renderItem={item => <StaffDoctorCard item={item} />}
      header={
        <View style={styles.header}>
          <Segments
            options={STATUSES.map(value => ({
              value,
              label: t(`doctor.lists.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
          <SearchBar {...inputProps} placeholder={t('doctor.search')} />
        </View>
      }
      empty={
        <EmptyState
          illustration={emptyIllustrations[emptyVariant]}
          title={t(`doctor.empty.${emptyVariant}.title`)}
          message={t(`doctor.empty.${emptyVariant}.message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
