// The scrolling bodies of a screen.
import type { ReactElement, ReactNode } from 'react';
import { FlatList, ScrollView, View, type FlatListProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Column } from './Layout';

// `tabIndex` lets a hardware keyboard scroll a page that has no controls.
const SCROLL_PROPS = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 } as const;

export function Page({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView {...SCROLL_PROPS} contentContainerStyle={[styles.content, styles.sections]}>
      {children}
    </ScrollView>
  );
}

interface ListPageProps<Item> extends Pick<
  FlatListProps<Item>,
  'onEndReached' | 'initialNumToRender'
> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** Joins the items into one card with dividers, for items that are list rows. */
  joined?: boolean;
}

/** A virtualised page, for lists that can be long. */
export function ListPage<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  joined,
  ...listProps
}: ListPageProps<Item>): ReactElement {
  const styles = useStyles();

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    if (!joined)
      return <View style={index > 0 && styles.spacedItem}>{renderItem(item, index)}</View>;
    return (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === items.length - 1 && styles.lastRow,
        ]}
      >
        {index > 0 && <Divider />}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        footer ? (
          <Column gap="md" style={styles.footer}>
            {footer}
          </Column>
        ) : null
      }
      ListEmptyComponent={empty}
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={3}
      {...SCROLL_PROPS}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  sections: { gap: SPACING.lg },
  header: { marginBottom: SPACING.md },
  footer: { marginTop: SPACING.md },
  spacedItem: { marginTop: 12 },
  row: { backgroundColor: palette.card },
  firstRow: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  lastRow: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
}));
