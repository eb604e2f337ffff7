import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { countFilters, type DoctorSearch } from '../../services/api/doctors';

export function DoctorsEmptyState({
  search,
  onShowAll,
}: {
  search: DoctorSearch;
  onShowAll: () => void;
}): ReactElement {
  const { t } = useTranslation('doctors');
  const action = { label: t('empty.showAll'), onPress: onShowAll };

  if (search.query || countFilters(search) > 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('empty.searchTitle')}
        message={t('empty.searchMessage')}
        action={action}
      />
    );
  }
  if (search.specialty_id !== undefined) {
    return (
      <EmptyState
        illustration="doctors"
        title={t('empty.specialtyTitle')}
        message={t('empty.specialtyMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      illustration="doctors"
      title={t('empty.directoryTitle')}
      message={t('empty.directoryMessage')}
    />
  );
}
