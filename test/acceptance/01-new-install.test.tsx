import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('a new install', () => {
    it('opens on the current month', async () => {
        await renderApp({ currentDate: '2027-01-14' });

        expect(screen.getByRole('button', { name: 'January 2027' })).toBeOnTheScreen();
    });

    it('shows no items on any day', async () => {
        await renderApp({ currentDate: '2027-01-14' });

        expect(await screen.findAllByLabelText(/^\w+day \d+ January(, Today)?$/)).toHaveLength(31);
    });

    it('shows the empty state in Tasks', async () => {
        await renderApp();

        await pressControl('tab', 'Tasks');

        expect(await screen.findByText('No tasks for this day')).toBeOnTheScreen();
    });
});
