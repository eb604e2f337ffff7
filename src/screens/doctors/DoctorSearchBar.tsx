import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { SearchBar } from '../../components/SearchBar';
import { useSearchText } from '../../components/useSearchText';

interface DoctorSearchBarProps {
  filterCount: number;
  /** Must keep its identity between renders. */
  onSearch: (query: string) => void;
  onOpenFilters: () => void;
}

/** Holds the typed text itself, so a keystroke re-renders nothing in the list. */
export function DoctorSearchBar({
  filterCount,
  onSearch,
  onOpenFilters,
}: DoctorSearchBarProps): ReactElement {
  const { t } = useTranslation('doctors');
  const { query, inputProps } = useSearchText();

  useEffect(() => onSearch(query), [onSearch, query]);

  return (
    <SearchBar
      {...inputProps}
      placeholder={t('list.searchPlaceholder')}
      trailing={
        <IconButton
          icon="options-outline"
          label={
            filterCount > 0
              ? t('filters.activeLabel', { filterCount })
              : t('filters.title')
          }
          badgeCount={filterCount}
          onPress={onOpenFilters}
        />
      }
    />
  );
}
