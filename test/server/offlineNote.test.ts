import { createPostgresRepositories } from '../../server/postgres/createPostgresRepositories';
import { createTestServer } from '../support/createTestServer';
import { buildNote } from '../support/noteBuilders';
import { startTestDevice, syncDevices } from '../support/startTestDevice';

import { setUpPostgres } from './support/setUpApi';

const { getPostgres } = setUpPostgres();

it('stores a note that was created and edited offline as one row in PostgreSQL', async () => {
    const { database } = getPostgres();
    const server = await createTestServer({ repositories: createPostgresRepositories(database) });
    const device = await startTestDevice(await server.createSignedInDevice());
    const note = buildNote({ body: 'milk' });
    device.platform.network.setOnline(false);
    await device.saveRecords('note', [note]);
    await device.syncNow();
    await device.saveRecords('note', [{ ...note, body: 'milk, eggs' }]);

    device.platform.network.setOnline(true);
    await syncDevices(device, device);

    expect(await database.queryRows("SELECT id FROM records WHERE type = 'note'")).toEqual([{ id: note.id }]);
});
