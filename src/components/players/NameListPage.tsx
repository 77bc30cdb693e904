import type { ReactElement, ReactNode } from 'react';

import { useNameSearch } from '../../hooks/useNameSearch';
import { ListPage, SearchField } from '../kit';
import { NoSearchResults } from './NoSearchResults';

interface NameListPageProps<Item> {
  items: Item[];
  /** Shown above the search field. */
  header?: ReactNode;
  renderItem: (item: Item) => ReactElement;
}

/** A list of rows that can be searched by name. */
export function NameListPage<Item extends { id: string | number; name: string }>({
  items,
  header,
  renderItem,
}: NameListPageProps<Item>): ReactElement {
  const { query, setQuery, results } = useNameSearch(items);
  return (
    <ListPage
      joined
      items={results}
      getKey={(item) => String(item.id)}
      header={
        <>
          {header}
          <SearchField label="Search by name" value={query} onChange={setQuery} />
        </>
      }
      empty={<NoSearchResults query={query} />}
      renderItem={renderItem}
    />
  );
}
