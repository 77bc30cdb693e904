import type { Category, Discipline, EventKind, EventStatus, Sport } from '../model';

export const KIND_LABELS: Record<EventKind, string> = {
  tournament: 'Tournament',
  social: 'Social',
  league: 'Box league',
};

export const SPORT_LABELS: Record<Sport, string> = {
  tennis: 'Tennis',
  padel: 'Padel',
  pickleball: 'Pickleball',
};

export const STATUS_LABELS: Record<EventStatus, string> = {
  draft: 'Draft',
  live: 'Live',
  finished: 'Finished',
  locked: 'Locked',
};

export const DISCIPLINE_LABELS: Record<Discipline, string> = {
  singles: 'Singles',
  doubles: 'Doubles',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  open: 'Open',
  men: 'Men’s',
  ladies: 'Ladies’',
  mixed: 'Mixed',
};
