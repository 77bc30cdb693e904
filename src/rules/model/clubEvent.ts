import type { League } from './league';
import type { Social } from './social';
import type { Tournament } from './tournament';

export type ClubEvent = Tournament | Social | League;

/** The kinds of event whose matches the app schedules on courts. */
export type ScheduledEvent = Tournament | Social;
