import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { DatabaseLockedError } from '@/platform/sql/SqlConnection';

import { createTestPlatform } from '../support/createTestPlatform';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());

function renderWithFailedOpen(error: Error) {
    const platform = createTestPlatform();
    jest.spyOn(platform, 'openSqlConnection').mockRejectedValueOnce(error);
    render(<App platform={platform} />);
}

it.each([
    [new Error('SQLITE_CANTOPEN'), 'Your planner could not be opened'],
    [new DatabaseLockedError('fernday.db'), 'Fernday is open in another window']
])('explains %s when the database cannot open', async (error, expectedTitle) => {
    renderWithFailedOpen(error);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('opens the app when a second attempt succeeds', async () => {
    renderWithFailedOpen(new Error('SQLITE_BUSY'));

    await pressButton('Try again');

    expect(await screen.findByLabelText('January 2027')).toBeOnTheScreen();
});

it('keeps a form open and says so when its write fails', async () => {
    const { platform } = await renderApp({ path: '/tasks/new' });
    jest.spyOn(platform.sqlConnection, 'executeScript').mockRejectedValue(new Error('SQLITE_FULL'));

    await enterText('Title', 'Pay rent');
    await pressButton('Save');
    await screen.findByText(/That was not saved/);

    expect(screen.getByDisplayValue('Pay rent')).toBeOnTheScreen();
});

it('shows the error screen when a read fails', async () => {
    const { platform } = await renderApp();
    jest.spyOn(platform.sqlConnection, 'executeStatement').mockRejectedValue(new Error('SQLITE_IOERR'));

    await pressControl('tab', 'Tasks');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
