import { screen } from '@testing-library/react-native';

import { darkTheme } from '@/constants/theme';
import { getDefaultCategoryId } from '@/domain/settings/defaultCategories';

import { buildEvent } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

const workEvent = buildEvent({ title: 'Stand-up', categoryId: getDefaultCategoryId('event', 'work') });

describe('settings', () => {
    it('switches to the dark theme without a restart', async () => {
        await renderApp({ path: '/settings' });

        await pressControl('radio', 'Dark');

        expect(screen.getByText('Settings')).toHaveStyle({ color: darkTheme.colors.text });
    });

    it('keeps the clock format after a restart', async () => {
        const { platform } = await renderApp({ path: '/settings', records: { event: [workEvent] } });
        await pressButton(/^Clock/);
        await pressControl('radio', '12-hour');

        await restartApp(platform, '/day/2027-01-14');

        expect(await screen.findByText('10:00 am')).toBeOnTheScreen();
    });
});

describe('categories', () => {
    const renderCategories = () => renderApp({ path: '/settings/categories', records: { event: [workEvent] } });

    async function saveName(name: string) {
        await enterText('Name', name);
        await pressButton('Save');
    }

    it('adds a category', async () => {
        await renderCategories();

        await pressButton('Add a category');
        await saveName('Family');

        expect(await screen.findByRole('button', { name: 'Family' })).toBeOnTheScreen();
    });

    it('refuses a name that is in use', async () => {
        await renderCategories();

        await pressButton('Add a category');
        await saveName(' work ');

        expect(await screen.findByText('There is already a category with this name.')).toBeOnTheScreen();
    });

    it('shows a new name on existing events', async () => {
        const { platform } = await renderCategories();
        await pressButton('Work');
        await saveName('Office');

        await restartApp(platform, '/day/2027-01-14');

        expect(await screen.findByText('Office')).toBeOnTheScreen();
    });

    it('stores a new colour', async () => {
        await renderCategories();
        await pressButton('Work');
        await pressControl('radio', 'Teal');
        await pressButton('Save');

        await pressButton('Work');

        expect(await screen.findByRole('radio', { name: 'Teal' })).toBeChecked();
    });

    it('keeps the events of a deleted category', async () => {
        await renderCategories();

        await pressButton('Work');
        await pressButton('Delete');
        await pressButton('Back');

        expect(await screen.findByText('Stand-up')).toBeOnTheScreen();
    });
});
