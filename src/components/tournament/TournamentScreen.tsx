import type { ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useEventGetter } from '../../hooks/useEvent';
import {
  buildDrawSheetHtml,
  buildDrawText,
  buildTournamentSummary,
  SPORT_LABELS,
  TOURNAMENT_FORMATS,
  type Tournament,
} from '../../rules';
import { DrawTab } from '../draw/DrawTab';
import { DayActionsTab } from '../schedule/DayActionsTab';
import { DayEventScreen } from '../schedule/DayEventScreen';
import { ScheduleTab } from '../schedule/ScheduleTab';
import { useOpenMatch, type OpenMatch } from '../schedule/useOpenMatch';
import { DraftButtons, DrawActions } from './DrawActions';
import { EntriesTab } from './EntriesTab';
import { StandingsTab } from './StandingsTab';
import { TournamentScoreSheet } from './TournamentScoreSheet';

export function TournamentScreen({ tournament }: { tournament: Tournament }): ReactElement {
  const openSheet = useOpenSheet();
  const getTournament = useEventGetter(tournament);
  const openScore: OpenMatch = (matchId) =>
    openSheet(<TournamentScoreSheet tournament={getTournament()} matchId={matchId} />);
  const openMatch = useOpenMatch(tournament, openScore);
  const buildSummary = (): string => buildTournamentSummary(tournament);
  const texts = [
    {
      title: 'Share the draw',
      description: 'Every match, round by round',
      buildText: () => buildDrawText(tournament),
    },
    { title: 'Share summary', description: 'Winners and standings', buildText: buildSummary },
  ];
  const printout = { name: 'the draw sheet', buildHtml: () => buildDrawSheetHtml(tournament) };

  return (
    <DayEventScreen
      event={tournament}
      subtitle={`${SPORT_LABELS[tournament.sport]} · ${TOURNAMENT_FORMATS[tournament.config.format].label}`}
      drawLabel="Draw"
      draftActions={<DraftButtons tournament={tournament} />}
      buildSummary={buildSummary}
      tabs={{
        schedule: <ScheduleTab event={tournament} onEnterScore={openScore} />,
        draw: <DrawTab tournament={tournament} onOpenMatch={openMatch} />,
        standings: <StandingsTab tournament={tournament} />,
        players: <EntriesTab tournament={tournament} />,
        actions: (
          <DayActionsTab
            event={tournament}
            onEnterScore={openScore}
            texts={texts}
            printout={printout}
          >
            {tournament.finishedAt === undefined && <DrawActions tournament={tournament} />}
          </DayActionsTab>
        ),
      }}
    />
  );
}
