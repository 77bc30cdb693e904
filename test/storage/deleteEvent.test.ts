import { mapValues } from 'es-toolkit';

import { dumpDatabase, openTestClub, storeEvent } from '../support/memoryDatabase';
import { createSmallClubEvents } from '../support/smallClub';

const EVENTS = createSmallClubEvents();

test.each(EVENTS)(
  'deleting the $kind $name removes its rows, and only those, from every table',
  async ({ id }) => {
    const { club, connection } = await openTestClub();
    for (const event of EVENTS) await storeEvent(club, event);
    const expectedDump = mapValues(await dumpDatabase(connection), (rows) =>
      rows.filter((row) => !Object.values(row).includes(id)),
    );
    await club.events.deleteEvent(id);
    expect(await dumpDatabase(connection)).toEqual(expectedDump);
  },
);
