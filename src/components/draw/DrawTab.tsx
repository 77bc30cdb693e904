import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useOpenSheet } from '../../contexts/SheetContext';
import {
  getAt,
  getEntryName,
  includesEntry,
  listBrackets,
  listGroupTables,
  listNamedEntries,
  resolveDraw,
  type Tournament,
} from '../../rules';
import { ChipStrip, Icon, IconButton, Row, Text } from '../kit';
import { NameListSheet } from '../players/NameListSheet';
import { BracketView } from './BracketView';
import { GroupView } from './GroupView';

interface DrawTabProps {
  tournament: Tournament;
  onOpenMatch: (matchId: string) => void;
}

export function DrawTab({ tournament, onOpenMatch }: DrawTabProps): ReactElement {
  const openSheet = useOpenSheet();
  const groupTables = listGroupTables(tournament);
  const brackets = listBrackets(tournament);
  const views = [...groupTables, ...brackets];
  const [viewIndex, setViewIndex] = useState(
    brackets.length > 0 && groupTables.every((table) => table.isComplete) ? groupTables.length : 0,
  );
  const [pickedId, setPickedId] = useState<string>();

  const view = getAt(views, viewIndex);
  const highlightedId =
    pickedId !== undefined && pickedId in tournament.entries ? pickedId : undefined;
  const viewProps = { tournament, highlightedId, onOpenMatch };

  function highlightEntry({ id }: { id: string }): void {
    const latestMatch = resolveDraw(tournament)
      .filter((match) => includesEntry(match, id))
      .at(-1);
    setPickedId(id);
    setViewIndex(
      Math.max(
        0,
        views.findIndex(({ stage }) => stage.id === latestMatch?.node.stage.id),
      ),
    );
  }

  function openPlayerSearch(): void {
    openSheet(
      <NameListSheet
        title="Follow a player"
        items={listNamedEntries(tournament)}
        onSelect={highlightEntry}
      />,
    );
  }

  return (
    <>
      <Row gap="none" style={styles.toolbar}>
        <ChipStrip
          label="Draws"
          options={views.map(({ stage }, index) => ({ value: index, label: stage.name }))}
          value={viewIndex}
          onChange={setViewIndex}
        />

        <IconButton
          icon="search"
          label="Follow a player through the draw"
          onPress={openPlayerSearch}
        />
      </Row>
      {highlightedId !== undefined && (
        <Row style={styles.following}>
          <Icon name="locate" color="warning" />
          <Text variant="small" weight="semibold" color="warning" fill numberOfLines={2}>
            Following {getEntryName(tournament, highlightedId)}
          </Text>
          <IconButton
            icon="close"
            label="Stop following"
            color="warning"
            onPress={() => setPickedId(undefined)}
          />
        </Row>
      )}
      {'rounds' in view ? (
        <BracketView key={view.stage.id} bracket={view} {...viewProps} />
      ) : (
        <GroupView key={view.stage.id} table={view} {...viewProps} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: SPACING.sm, paddingRight: SPACING.xs },
  following: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
});
