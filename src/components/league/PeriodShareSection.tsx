import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  buildBoxGridsHtml,
  buildMovesText,
  buildOutstandingText,
  buildTablesText,
  listPeriodMoves,
} from '../../rules';
import { ShareSection } from '../share/ShareSection';
import type { PeriodView } from './usePeriodView';

export function PeriodShareSection({ league, period }: PeriodView): ReactElement {
  const texts = compact([
    {
      title: 'Share all tables',
      description:
        period.closedAt === undefined ? 'Every box as it stands' : 'Winners and final standings',
      buildText: () => buildTablesText(league, period),
    },
    period.status === 'active' && {
      title: 'Share outstanding fixtures',
      description: 'Who still has to play whom',
      buildText: () => buildOutstandingText(league, period),
    },
    listPeriodMoves(league, period).length > 0 && {
      title: 'Share ups and downs',
      description: 'Who moved, and why',
      buildText: () => buildMovesText(league, period),
    },
  ]);
  const printout = { name: 'the grids', buildHtml: () => buildBoxGridsHtml(league, period) };
  return <ShareSection texts={texts} printout={printout} />;
}
