import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { NotificationBell } from '../../components/NotificationBell';
import { PagedList } from '../../components/PagedList';
import { TabScreen } from '../../components/TabScreen';
import { useIsOnline, useServerNow } from '../../contexts/ApiContext';
import {
  countFilters,
  useDoctors,
  type DoctorFilters,
  type DoctorSearch,
} from '../../services/api/doctors';
import { getCairoDate, MINUTE_MS } from '../../utils/time';
import { useStartBooking } from '../booking/useStartBooking';
import { useResumePayment } from '../payment/useResumePayment';
import { DoctorCard } from './DoctorCard';
import { DoctorSearchBar } from './DoctorSearchBar';
import { DoctorsEmptyState } from './DoctorsEmptyState';
import { FilterSheet } from './FilterSheet';
import { SpecialtyChips } from './SpecialtyChips';

export function DoctorsScreen(): ReactElement {
  const { t } = useTranslation('doctors');
  const isOnline = useIsOnline();
  const today = getCairoDate(useServerNow(MINUTE_MS));
  const startBooking = useStartBooking();
  const [query, setQuery] = useState('');
  const [specialtyId, setSpecialtyId] = useState<number>();
  const [filters, setFilters] = useState<DoctorFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  // A new key remounts the search bar, which clears its text.
  const [searchBarKey, setSearchBarKey] = useState(0);

  const search: DoctorSearch = {
    ...filters,
    specialty_id: specialtyId,
    query: query || undefined,
  };
  const doctors = useDoctors(search);

  // This is the patient's first screen after a launch.
  useResumePayment();

  const showAllDoctors = (): void => {
    setQuery('');
    setSpecialtyId(undefined);
    setFilters({});
    setSearchBarKey(key => key + 1);
  };

  const openFilters = (): void => {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  };

  const applyFilters = (nextFilters: DoctorFilters): void => {
    setFilters(nextFilters);
    setIsFilterSheetOpen(false);
  };

  return (
    <TabScreen
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      headerAction={<NotificationBell />}
      headerCard={
        <DoctorSearchBar
          key={searchBarKey}
          filterCount={countFilters(filters)}
          onSearch={setQuery}
          onOpenFilters={openFilters}
        />
      }
      isScrollable={false}
      hasOfflineBanner={doctors.data !== undefined}
      offlineMessage={t('list.offline')}
    >
      <PagedList
        query={doctors}
        header={
          <SpecialtyChips selectedId={specialtyId} onSelect={setSpecialtyId} />
        }
        keyExtractor={doctor => doctor.id}
        renderItem={({ item }) => (
          <DoctorCard
            doctor={item}
            today={today}
            canBook={isOnline}
            onBook={startBooking}
          />
        )}
        empty={<DoctorsEmptyState search={search} onShowAll={showAllDoctors} />}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          onApply={applyFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}
