import cloneDeep from 'lodash/cloneDeep';

import { createMemoryState } from '../../../../dev/api/memory/MemoryState';
import { createMemoryMediaStore } from '../../../../dev/api/memory/createMemoryMediaStore';
import { createMemoryRepositories } from '../../../../dev/api/memory/createMemoryRepositories';
import { createTestServer } from '../../../support/createTestServer';

/** A test server whose database and media can be backed up and restored. */
export async function createRestorableServer() {
    const state = createMemoryState();
    const files = new Map<string, Map<string, Buffer>>();
    const server = await createTestServer({
        repositories: createMemoryRepositories(state),
        mediaStore: createMemoryMediaStore(files)
    });
    let backup = cloneDeep({ state, files });
    return {
        ...server,
        createBackup: () => {
            backup = cloneDeep({ state, files });
        },
        restoreBackup: () => {
            const copy = cloneDeep(backup);
            Object.assign(state, copy.state);
            files.clear();
            copy.files.forEach((accountFiles, userId) => files.set(userId, accountFiles));
        }
    };
}
