import { createRefusal } from '../model';

export const BOX_NOT_FOUND = createRefusal('box_not_found', 'That box is no longer in the league.');

export const MEMBER_NOT_FOUND = createRefusal(
  'member_not_found',
  'That player is no longer in these boxes.',
);

export const LEAGUE_CLOSED = createRefusal('league_closed', 'This league has been closed.');

export const NO_ACTIVE_PERIOD = createRefusal('no_active_period', 'No period is being played.');
