import { once } from 'es-toolkit';

import { openClub } from '../src/storage/club';
import { openExpoSqlite } from '../src/storage/expoSqlite';
import { addWriteFailures } from '../test/support/failingConnection';
import { getNow } from './clock';

// The app and the dev tools share one connection and one club.
export const getConnection = once(async () => addWriteFailures(await openExpoSqlite()));
export const getClub = once(async () => openClub(await getConnection(), getNow, Math.random));
