import { listEntryHistory, saveLogEntry } from '@/database/log/logEntryRepository';
import { deleteRecords } from '@/database/records/recordWrites';
import { buildStepsEntry } from '@/domain/log/rules/stepsRule';
import type { LogEntry } from '@/schemas/log/logEntry';
import { importSteps } from '@/services/log/importSteps';

import { createTestPlatform } from '../../support/createTestPlatform';
import { openTestDatabase } from '../../support/openTestDatabase';

const clockState = { today: '2027-01-14', time: '09:41', timeZone: 'America/New_York' };

/** A device whose system total is 6,100 steps for 14 January in New York, and 0 for any other range. */
async function setUpDevice(logEntry: LogEntry[] = []) {
    const platform = createTestPlatform();
    platform.health.getStepCount.mockImplementation(async (start, end) =>
        start === '2027-01-14T05:00:00.000Z' && end === '2027-01-15T05:00:00.000Z' ? 6100 : 0
    );
    const database = await openTestDatabase({ logEntry }, platform);
    return {
        database,
        runImport: () => importSteps(database, platform.health, clockState),
        listSteps: () => database.runQuery((orm) => listEntryHistory(orm, 'steps', 10))
    };
}

it('stores the system total once when importing twice', async () => {
    const { runImport, listSteps } = await setUpDevice();

    await runImport();
    await runImport();

    expect(await listSteps()).toMatchObject([{ day: '2027-01-14', valueNum: 6100 }]);
});

it('writes nothing on a second import', async () => {
    const { database, runImport } = await setUpDevice();
    await runImport();
    const changeListener = jest.fn();
    database.subscribeToChanges(changeListener);

    await runImport();

    expect(changeListener).not.toHaveBeenCalled();
});

it('lets a manual total override the imported one', async () => {
    const { runImport, listSteps } = await setUpDevice([buildStepsEntry('2027-01-14', 5000, 'manual')]);

    await runImport();

    expect(await listSteps()).toMatchObject([{ valueNum: 5000 }]);
});

it('shows the imported total again when the manual one is deleted', async () => {
    const manualEntry = buildStepsEntry('2027-01-14', 5000, 'manual');
    const { database, runImport, listSteps } = await setUpDevice([manualEntry]);
    await runImport();

    await database.runTransaction((transaction) => deleteRecords(transaction, 'logEntry', [manualEntry.id]));

    expect(await listSteps()).toMatchObject([{ valueNum: 6100 }]);
});

it('does not restore an imported total that the user deleted', async () => {
    const importedEntry = buildStepsEntry('2027-01-14', 6100, 'health');
    const { database, runImport, listSteps } = await setUpDevice([importedEntry]);
    await database.runTransaction((transaction) => deleteRecords(transaction, 'logEntry', [importedEntry.id]));

    await runImport();

    expect(await listSteps()).toEqual([]);
});

it('moves a manual total to its new date', async () => {
    const originalEntry = buildStepsEntry('2027-01-14', 5000, 'manual');
    const { database, listSteps } = await setUpDevice([originalEntry]);

    await database.runTransaction((transaction) =>
        saveLogEntry(transaction, buildStepsEntry('2027-01-13', 5000, 'manual'), originalEntry)
    );

    expect(await listSteps()).toMatchObject([{ day: '2027-01-13' }]);
});
