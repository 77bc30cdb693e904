import type { Timestamp } from './time';

export type Gender = 'm' | 'f' | 'x';

export interface Player {
  id: string;
  /** 1–60 characters. Two players may share a name. */
  name: string;
  gender: Gender;
  /** 1–10. Higher is stronger. */
  level?: number;
  /** On any scale where higher is stronger. */
  rating?: number;
  archived: boolean;
  createdAt: Timestamp;
}

export const GENDER_LABELS: Record<Gender, string> = { m: 'Male', f: 'Female', x: 'Other' };
