import { startTestDevice } from '../../support/startTestDevice';

import { createRestorableServer } from './simulation/createRestorableServer';

/** Returns two devices of one account, both in sync. */
export async function startTwoDevices() {
    const server = await createRestorableServer();
    const phone = await startTestDevice(await server.createSignedInDevice());
    const tablet = await startTestDevice(await server.createSignedInDevice());
    return { server, phone, tablet };
}
