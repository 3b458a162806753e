import { fetchRecordPage } from '@/services/sync/api/syncApi';

import { buildNote } from '../../support/noteBuilders';
import { syncDevices, type TestDevice } from '../../support/startTestDevice';

import { startTwoDevices } from './startTwoDevices';

export const note = buildNote({ title: 'Shopping', body: 'milk' });

export async function listServerRecords({ sync }: TestDevice, type: string) {
    const { records } = await fetchRecordPage(sync.session.getActiveSession().api, { cursor: 0 });
    return records.filter((record) => record.type === type);
}

export async function startWithSyncedNote() {
    const setup = await startTwoDevices();
    await setup.phone.saveRecords('note', [note]);
    await syncDevices(setup.phone, setup.tablet);
    return setup;
}
