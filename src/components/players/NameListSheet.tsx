import type { ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import { ListRow, Sheet, Text } from '../kit';
import { NameListPage } from './NameListPage';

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

  async function selectItem(item: Item): Promise<void> {
    if ((await onSelect(item)) !== false) close();
  }

  return (
    <Sheet title={title} fullHeight>
      <NameListPage
        items={items}
        header={message !== undefined && <Text color="textMuted">{message}</Text>}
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
