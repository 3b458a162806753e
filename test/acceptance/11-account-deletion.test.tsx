import { screen, waitFor } from '@testing-library/react-native';

import { connectAccounts } from '../support/connectAccounts';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { buildPeriod, buildTimetable } from '../support/schoolBuilders';

it('no longer shows a shared timetable to the peer once the owner deletes the account', async () => {
    const { server, listServerShares } = await connectAccounts();
    const ownerPhone = await server.createSignedInDevice('Owner');
    const peerPhone = await server.createSignedInDevice('Peer');
    const records = { timetable: [buildTimetable()], period: [buildPeriod({ subject: 'Physics' })] };
    await renderApp({ platform: ownerPhone, records, path: '/school' });
    await pressButton('Share timetable');
    await pressControl('checkbox', 'Peer');
    await pressButton('Done');
    await waitFor(async () => expect(await listServerShares()).toHaveLength(1));
    await restartApp(peerPhone, '/school');
    expect(await screen.findByText('Physics')).toBeOnTheScreen();

    await restartApp(ownerPhone, '/settings');
    await pressButton('Delete sharing account');
    await pressButton('Delete account');
    await screen.findByText('Your account has been deleted');
    await restartApp(peerPhone, '/school');

    expect(await screen.findByRole('button', { name: 'New timetable' })).toBeOnTheScreen();
    expect(screen.queryByText('Physics')).toBeNull();
});
