import type { Services } from '../contexts/ServicesContext';
import { openClub } from '../storage/club';
import { openExpoSqlite } from '../storage/expoSqlite';
import { files } from './files';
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
  files,
  Pager: NativePager,
};
