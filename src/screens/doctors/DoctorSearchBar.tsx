import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { SearchBar } from '../../components/SearchBar';

interface DoctorSearchBarProps {
  filterCount: number;
  /** Must keep its identity between renders. */
  onSearch: (query: string) => void;
  onOpenFilters: () => void;
}

const DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 100;

/** Holds the typed text itself, so a keystroke re-renders nothing in the list. */
export function DoctorSearchBar({
  filterCount,
  onSearch,
  onOpenFilters,
}: DoctorSearchBarProps): ReactElement {
  const { t } = useTranslation('doctors');
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [onSearch, text]);

  return (
    <SearchBar
      value={text}
      onChangeText={setText}
      placeholder={t('list.searchPlaceholder')}
      maxLength={MAX_QUERY_LENGTH}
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
