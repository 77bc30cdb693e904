import type { Services } from '../contexts/ServicesContext';
import { openClub } from '../storage/club';
import { openExpoSqlite } from '../storage/expoSqlite';
import { NativePager } from './NativePager';
import { printer } from './printer';
import { shareText } from './shareText';
import { triggerHaptic } from './triggerHaptic';

export const deviceServices: Services = {
  openClub: async () => openClub(await openExpoSqlite(), Date.now, Math.random),
  getNow: Date.now,
  shareText,
  triggerHaptic,
  printer,
  Pager: NativePager,
};
