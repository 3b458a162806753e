import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildStepsEntry } from '@/domain/log/rules/stepsRule';

import { createTestPlatform, type TestPlatform } from '../support/createTestPlatform';
import {
    enterText,
    pickValue,
    pressButton,
    pressControl,
    runAccessibilityAction,
    setSwitch
} from '../support/interactions';
import { buildLogEntry } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';

const weight = buildLogEntry('weight', { day: '2027-01-13', valueNum: '68.4' });
const weightRecords = { logEntry: [weight] };

describe('entries', () => {
    it('logs a weight with two presses and typing', async () => {
        await renderApp({ path: '/log' });

        await pressButton(/^Weight/);
        await enterText('Weight in kg', '48,5');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: '48.5 kg' })).toBeOnTheScreen();
    });

    it('shows the previous value in the form', async () => {
        await renderApp({ path: '/log', records: weightRecords });

        await pressButton(/^Weight/);

        expect(await screen.findByText('Previous: 68.4 kg · Yesterday')).toBeOnTheScreen();
    });

    it('clears the error of both pressures when one is corrected', async () => {
        await renderApp({ path: '/log' });
        await pressButton(/^Blood pressure/);
        await enterText('Systolic', '80');
        await enterText('Diastolic', '90');
        await pressButton('Save');
        await screen.findByRole('alert');

        await enterText('Systolic', '130');

        await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
    });

    it('adds an entry to the open Day page through Quick add', async () => {
        await renderApp({ path: '/day/2027-01-10' });

        await pressButton('Quick add');
        await pressControl('radio', 'Log');
        await pressButton('Workouts');
        await enterText('Minutes', '45');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: 'Workouts, 45 min' })).toBeOnTheScreen();
    });

    it('edits an entry from its history', async () => {
        await renderApp({ path: '/log/statistics', records: weightRecords });

        await pressButton(/Yesterday/);
        await enterText('Weight in kg', '67');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: '67 kg' })).toBeOnTheScreen();
    });

    it('deletes an entry from its history', async () => {
        await renderApp({ path: '/log/statistics', records: weightRecords });

        await pressButton(/Yesterday/);
        await pressButton('Delete');

        expect(await screen.findByText('Nothing logged in the last 30 days')).toBeOnTheScreen();
    });

    it("keeps today's steps when the card's form is back-dated", async () => {
        await renderApp({ path: '/log', records: { logEntry: [buildStepsEntry('2027-01-14', 5000, 'manual')] } });

        await pressButton(/^Steps/);
        await pickValue('Date', { day: '2027-01-13' });
        await enterText('Total for the day', '7000');
        await pressButton('Save');
        await pressButton('5,000 steps');

        expect(await screen.findByText('Previous: 7,000 steps · Yesterday')).toBeOnTheScreen();
    });

    it('marks a logged day in the month grid', async () => {
        await renderApp({ records: weightRecords });

        expect(await screen.findByLabelText(/^Wednesday 13 January.*Weight/)).toBeOnTheScreen();
    });
});

describe('cards', () => {
    it('hides a card that is switched off', async () => {
        await renderApp({ path: '/log' });
        await screen.findByText('Log last night');

        await pressButton('Customise cards');
        await setSwitch('Sleep', false);
        await pressButton('Done');

        await screen.findByText('Log your weight');
        expect(screen.queryByText('Log last night')).not.toBeOnTheScreen();
    });

    it('reorders a card with a screen reader action', async () => {
        await renderApp({ path: '/log' });

        await pressButton('Customise cards');
        await runAccessibilityAction('Reorder Weight', 'moveDown');
        await pressButton('Done');

        await waitFor(() =>
            expect(screen.getAllByText(/^(Weight|Blood pressure)$/)[0]).toHaveTextContent('Blood pressure')
        );
    });
});

describe('step import', () => {
    async function openStepsForm(platform: TestPlatform) {
        await renderApp({ path: '/log', platform });
        await pressButton(/^Steps/);
    }

    it('imports again on each return to the foreground once enabled', async () => {
        const platform = createTestPlatform();
        await openStepsForm(platform);
        await setSwitch('Import steps', true);
        await screen.findByText('This device has no steps for the last 7 days');
        await pressButton('Close');

        platform.health.getStepCount.mockResolvedValue(6100);
        platform.lifecycle.setForeground(true);

        expect(await screen.findByText('6,100 steps')).toBeOnTheScreen();
    });

    it('points to Settings when permission is denied', async () => {
        const platform = createTestPlatform();
        platform.health.requestPermission.mockResolvedValue(false);
        await openStepsForm(platform);

        await setSwitch('Import steps', true);

        expect(await screen.findByText('Allow access in Settings')).toBeOnTheScreen();
    });

    it('has no import control on a device without a step counter', async () => {
        const platform = createTestPlatform();
        platform.health.checkAvailability.mockResolvedValue(false);

        await openStepsForm(platform);
        await enterText('Total for the day', '100');

        expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
    });
});

describe('statistics', () => {
    const records = { logEntry: [buildLogEntry('weight', { day: '2026-11-01', valueNum: '70.4' }), weight] };

    it('summarises the chosen window for screen readers', async () => {
        await renderApp({ path: '/log/statistics', records });

        await pressControl('radio', '365 days');

        expect(
            await screen.findByLabelText('Weight over 365 days: average 69.4 kg, lowest 68.4 kg, highest 70.4 kg.')
        ).toBeOnTheScreen();
    });

    it('labels the axis around a single reading', async () => {
        await renderApp({ path: '/log/statistics', records });

        await fireEventAsync(await screen.findByTestId('chart-plot'), 'layout', {
            nativeEvent: { layout: { width: 280, height: 170 } }
        });

        expect(await screen.findAllByText(/^(64|66|68|70|72)$/)).toHaveLength(5);
    });

    it('shares a PDF of the chosen range', async () => {
        const { platform } = await renderApp({ path: '/log/report', records });
        await pressControl('radio', '90 days');
        await screen.findByText('2 readings');

        await pressButton('Share as PDF');

        expect(platform.printer.sharePdf).toHaveBeenCalledWith(
            expect.stringContaining('<td>Sun 1 Nov 2026</td><td>70.4 kg</td>'),
            'Health report 2026-10-17 to 2027-01-14.pdf'
        );
    });

    it('opens on the metric that the user logged last', async () => {
        await renderApp({ path: '/log' });
        await pressButton(/^Blood pressure/);
        await enterText('Systolic', '120');
        await enterText('Diastolic', '80');
        await pressButton('Save');

        await pressButton(/^Statistics/);

        expect(await screen.findByRole('checkbox', { name: 'Blood pressure' })).toBeChecked();
    });
});

describe('anniversaries', () => {
    it('counts the days to a new anniversary', async () => {
        await renderApp({ path: '/log' });

        await pressButton(/^Anniversaries/);
        await enterText('Title', 'Wedding');
        await pickValue('Date', { day: '2022-02-02' });
        await pressButton('Save');

        expect(await screen.findByText('19 days')).toBeOnTheScreen();
    });
});
