import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  describeBoxSizes,
  getMaxMoveCount,
  listBoxTables,
  MAX_BOX_SIZE,
  MIN_BOX_SIZE,
} from '../../../rules';
import { ChoiceField, ListPage, Notice, type Option } from '../../kit';
import { BoxCard } from '../../league/boxes/BoxCard';
import { Pyramid } from '../../league/boxes/Pyramid';
import { createPreviewContext } from '../draftEvent';
import type { StepProps } from '../wizardFlow';
import { buildLeague } from './buildLeague';
import { mergeLeagueOptions } from './leagueOptions';

function listNumberOptions(min: number, max: number): Option<number>[] {
  return range(min, max + 1).map((value) => ({ value, label: String(value) }));
}

export function BoxesStep({ draft, roster, updateDraft }: StepProps): ReactElement {
  const league = buildLeague(draft, roster, createPreviewContext(draft));
  const { config } = league;
  const tables = listBoxTables(league);
  const sizes = league.boxes.map((box) => box.entryIds.length);
  const maxMoveCount = getMaxMoveCount(Object.keys(league.entries).length, config);
  const smallestSize = Math.min(...sizes);

  return (
    <ListPage
      items={tables}
      getKey={(table) => table.box.id}
      initialNumToRender={3}
      header={
        <>
          <ChoiceField
            label="Box size"
            hint={`${describeBoxSizes(sizes)}, strongest first. You can move anyone before the first period starts.`}
            options={listNumberOptions(MIN_BOX_SIZE, MAX_BOX_SIZE)}
            value={config.boxSize}
            onChange={(boxSize) => updateDraft(mergeLeagueOptions({ boxSize }))}
          />
          <ChoiceField
            label="Up and down"
            hint={`After each period, ${config.moveCount} up and ${config.moveCount} down between neighbouring boxes.`}
            options={listNumberOptions(1, maxMoveCount)}
            value={config.moveCount}
            onChange={(moveCount) => updateDraft(mergeLeagueOptions({ moveCount }))}
          />
          {config.minMatchCount >= smallestSize && (
            <Notice
              tone="warning"
              message={`Nobody in a box of ${smallestSize} can play the ${config.minMatchCount} matches needed to go up. Choose larger boxes, or lower the minimum under More options.`}
            />
          )}
          {config.structure === 'pyramid' && <Pyramid league={league} tables={tables} />}
        </>
      }
      renderItem={(table) => <BoxCard league={league} table={table} />}
    />
  );
}
