import { screen, within } from '@testing-library/react-native';

import { enterText, pickValue, pressButton, pressControl } from '../support/interactions';
import type { TestRecords } from '../support/openTestDatabase';
import { renderApp } from '../support/renderApp';
import { buildAssignment, buildAttendance, buildExam, buildPeriod, buildTimetable } from '../support/schoolBuilders';

const timetable = buildTimetable();
const period = buildPeriod({ credits: 4 });
const mondayPeriod = buildPeriod({ weekday: 1, credits: 4 });

function renderSchool(path = '/school', records: TestRecords = {}) {
    return renderApp({ path, records: { timetable: [timetable], period: [period], ...records } });
}

describe('timetables', () => {
    it('marks the class in progress', async () => {
        await renderSchool();

        expect(await screen.findByLabelText('Calculus · Thu 09:00 – 09:50 · B204 · Now')).toBeOnTheScreen();
    });

    it('opens a copy once it is saved', async () => {
        await renderSchool();

        await pressButton('Timetable options');
        await pressButton('Copy to a new term');
        await pressButton('Save');

        expect(await screen.findByText('This term starts on Mon 29 Mar.')).toBeOnTheScreen();
    });

    it('asks before removing a day that holds a class', async () => {
        await renderSchool(`/timetables/${timetable.id}/edit`);

        await pressControl('checkbox', 'Thursday');
        await pressButton('Save');

        expect(await screen.findByText('Remove or shorten 1 class?')).toBeOnTheScreen();
    });

    it('refuses a term that ends before it starts', async () => {
        await renderSchool(`/timetables/${timetable.id}/edit`);

        await pickValue('Term ends', { day: '2026-12-01' });
        await pressButton('Save');

        expect(await screen.findByRole('alert')).toHaveTextContent('The end cannot be before the start.');
    });

    it('shows the classes of the chosen week', async () => {
        await renderSchool('/school', {
            timetable: [buildTimetable({ hasAlternatingWeeks: true })],
            period: [buildPeriod({ weekPattern: 'A' })]
        });
        await screen.findByLabelText('Add a class on Thursday, period 1');

        await pressControl('radio', 'Week A');

        expect(await screen.findByText('Calculus')).toBeOnTheScreen();
    });

    it('shows a period beside the grid on a wide screen', async () => {
        await renderApp({
            path: '/school',
            records: { timetable: [timetable], period: [period] },
            windowSize: { width: 1180, height: 820 }
        });

        await pressButton(/^Calculus/);

        expect(within(screen.getByLabelText('Class')).getByText('Attendance on Thu 14 Jan')).toBeOnTheScreen();
    });
});

describe('periods', () => {
    it('fills in the details of a known subject', async () => {
        await renderSchool();

        await pressButton('Add a class on Monday, period 2');
        await pressButton('Calculus');
        await pressButton('Save');

        expect(await screen.findByLabelText('Calculus · Mon 10:00 – 10:50 · B204')).toBeOnTheScreen();
    });

    it('refuses an overlap', async () => {
        await renderSchool(`/timetables/${timetable.id}/periods/new?weekday=4&slot=2`);

        await enterText('Subject', 'Physics');
        await pickValue('Start time', { time: '09:30' });
        await pressButton('Save');

        expect(await screen.findByRole('alert')).toHaveTextContent('This overlaps Calculus in period 1.');
    });

    it('pools attendance over the periods of a course', async () => {
        await renderSchool(`/periods/${period.id}`, {
            period: [period, mondayPeriod],
            attendance: [buildAttendance(mondayPeriod, '2027-01-11', 'absent')]
        });

        await pressControl('radio', 'Late');

        expect(await screen.findByText('50%')).toBeOnTheScreen();
    });

    it('marks the date of the Day page that opened the class', async () => {
        await renderSchool('/day/2027-01-07');

        await pressButton(/Calculus/);

        expect(await screen.findByText('Attendance on Thu 7 Jan')).toBeOnTheScreen();
    });
});

describe('assignments', () => {
    it('are due at the next class by default', async () => {
        await renderSchool(`/periods/${period.id}`);

        await pressButton('Add an assignment');
        await enterText('Title', 'Problem set 3');
        await pressButton('Save');

        expect(await screen.findByText('Due 21 Jan')).toBeOnTheScreen();
    });

    it('are listed under Overdue in Tasks once late', async () => {
        await renderSchool('/tasks', { assignment: [buildAssignment(period, { due: '2027-01-12' })] });

        expect(within(await screen.findByLabelText('Overdue')).getByText('Problem set 3')).toBeOnTheScreen();
    });

    it('count as tasks to do in the month', async () => {
        await renderSchool('/', { assignment: [buildAssignment(period, { due: '2027-01-19' })] });

        expect(await screen.findByRole('button', { name: 'Tuesday 19 January, 1 task to do' })).toBeOnTheScreen();
    });
});

describe('exams', () => {
    const exam = buildExam({ date: '2027-01-14', items: [{ text: 'Calculator', packed: false }] });

    it('ticks an item without opening the editor', async () => {
        await renderApp({ path: `/exams/${exam.id}`, records: { exam: [exam] } });

        await pressControl('checkbox', 'Calculator');

        expect(await screen.findByText('1 of 1 packed')).toBeOnTheScreen();
    });

    it('adds a paper in the editor', async () => {
        await renderApp({ path: `/exams/${exam.id}`, records: { exam: [exam] } });

        await pressButton('Edit exam');
        await pressButton('Add a paper');
        await enterText('Subject of paper 1', 'Physics');
        await enterText('Minutes for paper 1', '135');
        await pressButton('Save');

        expect(await screen.findByText('2 h 15 min')).toBeOnTheScreen();
    });

    it('moves an exam to Past after midnight', async () => {
        const { platform } = await renderApp({ path: '/school?segment=exams', records: { exam: [exam] } });
        await screen.findByText('Today');

        platform.clock.setClock({ currentDate: '2027-01-15' });
        platform.lifecycle.setForeground(true);

        expect(await screen.findByText('Past')).toBeOnTheScreen();
    });

    it('stays on Exams when the user returns to the tab', async () => {
        await renderApp({ path: '/school?segment=exams' });
        await pressControl('tab', 'Tasks');

        await pressControl('tab', 'School');

        expect(await screen.findByText('No exams yet')).toBeOnTheScreen();
    });
});
