import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 100;

interface SearchText {
  /** The trimmed text, updated once typing pauses. */
  query: string;
  /** Spread these into a `SearchBar`. */
  inputProps: {
    value: string;
    maxLength: number;
    onChangeText: (text: string) => void;
  };
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return {
    query,
    inputProps: {
      value: text,
      maxLength: MAX_QUERY_LENGTH,
      onChangeText: setText,
    },
  };
}
