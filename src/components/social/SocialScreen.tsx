import { useState, type ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useEventGetter } from '../../hooks/useEvent';
import {
  buildRoundsText,
  buildSocialSummary,
  SOCIAL_FORMATS,
  SPORT_LABELS,
  type Social,
} from '../../rules';
import { DayActionsTab } from '../schedule/DayActionsTab';
import { DayEventScreen } from '../schedule/DayEventScreen';
import { ScheduleTab } from '../schedule/ScheduleTab';
import { useOpenMatch, type OpenMatch } from '../schedule/useOpenMatch';
import { AttendanceTab } from './AttendanceTab';
import { CurrentRound } from './CurrentRound';
import { LeaderboardTab } from './LeaderboardTab';
import { RoundActions } from './RoundActions';
import { RoundsTab } from './RoundsTab';
import { SocialScoreSheet } from './SocialScoreSheet';

export function SocialScreen({ social }: { social: Social }): ReactElement {
  const openSheet = useOpenSheet();
  const getSocial = useEventGetter(social);
  const [rankBy, setRankBy] = useState(social.config.rankBy);
  const openScore: OpenMatch = (matchId) =>
    openSheet(<SocialScoreSheet social={getSocial()} matchId={matchId} />);
  const openMatch = useOpenMatch(social, openScore);
  const buildSummary = (): string => buildSocialSummary(social, rankBy);
  const texts = [
    {
      title: 'Share the rounds',
      description: 'Courts, partners and rests, round by round',
      buildText: () => buildRoundsText(social),
    },
    { title: 'Share summary', description: 'Winners and leaderboard', buildText: buildSummary },
  ];
  const isOpen = social.finishedAt === undefined;

  return (
    <DayEventScreen
      event={social}
      subtitle={`${SPORT_LABELS[social.sport]} · ${SOCIAL_FORMATS[social.config.format].label}`}
      drawLabel="Rounds"
      buildSummary={buildSummary}
      tabs={{
        schedule: (
          <ScheduleTab
            event={social}
            onEnterScore={openScore}
            header={isOpen && <CurrentRound social={social} />}
          />
        ),
        draw: <RoundsTab social={social} onOpenMatch={isOpen ? openMatch : openScore} />,
        standings: <LeaderboardTab social={social} rankBy={rankBy} onChangeRankBy={setRankBy} />,
        players: <AttendanceTab social={social} />,
        actions: (
          <DayActionsTab event={social} onEnterScore={openScore} texts={texts}>
            {isOpen && <RoundActions social={social} />}
          </DayActionsTab>
        ),
      }}
    />
  );
}
