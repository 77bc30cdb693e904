import type { ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import { useNameSearch } from '../../hooks/useNameSearch';
import { ListPage, ListRow, SearchField, Sheet, Text } from '../kit';
import { NoSearchResults } from './NoSearchResults';

export interface NamedItem {
  id: string | number;
  name: string;
  description?: string;
}

interface NameListSheetProps<Item> {
  title: string;
  message?: string;
  items: Item[];
  /** The sheet closes unless this returns, or resolves to, false. */
  onSelect: (item: Item) => unknown;
}

/** A searchable list from which one tap chooses a name. */
export function NameListSheet<Item extends NamedItem>({
  title,
  message,
  items,
  onSelect,
}: NameListSheetProps<Item>): ReactElement {
  const { close } = useCurrentSheet();
  const { query, setQuery, results } = useNameSearch(items);

  async function selectItem(item: Item): Promise<void> {
    if ((await onSelect(item)) !== false) close();
  }

  return (
    <Sheet title={title} fullHeight>
      <ListPage
        joined
        items={results}
        getKey={(item) => String(item.id)}
        header={
          <>
            {message !== undefined && <Text color="textMuted">{message}</Text>}
            <SearchField label="Search by name" value={query} onChange={setQuery} />
          </>
        }
        empty={<NoSearchResults query={query} />}
        renderItem={(item) => (
          <ListRow
            title={item.name}
            description={item.description}
            onPress={() => selectItem(item)}
          />
        )}
      />
    </Sheet>
  );
}
