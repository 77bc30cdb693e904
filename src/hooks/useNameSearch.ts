import { useDeferredValue, useMemo, useState } from 'react';

import { createNameSearch } from '../rules';

interface NameSearch<Item> {
  query: string;
  setQuery: (query: string) => void;
  results: Item[];
}

/** Filters `items` by name as the organiser types, ignoring case and accents. */
export function useNameSearch<Item extends { name: string }>(items: Item[]): NameSearch<Item> {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchItems = useMemo(() => createNameSearch(items), [items]);
  return { query, setQuery, results: searchItems(deferredQuery) };
}
