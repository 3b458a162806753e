import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServer } from '../support/createTestServer';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { startTestDevice } from '../support/startTestDevice';

it('uploads a note that was created offline once, on returning online', async () => {
    const server = await createTestServer();
    const otherDevice = await startTestDevice(await server.createSignedInDevice());
    const platform = await server.createSignedInDevice();
    platform.network.setOnline(false);
    await renderApp({ platform, path: '/notes' });
    await pressButton('New note');
    await enterText('Title', 'Written offline');
    await screen.findByText('Saved');

    await act(async () => platform.network.setOnline(true));

    await waitFor(async () => {
        await otherDevice.syncNow();
        expect(await otherDevice.listRecords('note')).toMatchObject([{ title: 'Written offline' }]);
    });
});
