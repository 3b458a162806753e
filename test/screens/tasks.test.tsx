import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { getDefaultCategoryId } from '@/domain/settings/defaultCategories';
import type { Task } from '@/schemas/tasks/task';

import { buildTask } from '../support/builders';
import { enterText, pickValue, pressButton, pressControl, runAccessibilityAction } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function renderTasks(tasks: Task[] = [buildTask({ title: 'Pay rent' })]) {
    return renderApp({ path: '/tasks', records: { task: tasks } });
}

function expectGroup(label: string, expectedTitles: string[]) {
    return waitFor(() => {
        const checkboxes = within(screen.getByLabelText(label)).queryAllByRole('checkbox');
        expect(checkboxes.map((checkbox) => String(checkbox.props.accessibilityLabel))).toEqual(expectedTitles);
    });
}

async function submitInlineTask(title: string) {
    await enterText('Add a task', title);
    await fireEventAsync(screen.getByLabelText('Add a task'), 'submitEditing');
}

describe('the task list', () => {
    it('adds an inline task to the end of today', async () => {
        await renderTasks();

        await submitInlineTask('Buy milk');

        await expectGroup('Today', ['Pay rent', 'Buy milk']);
    });

    it('refuses an inline title over 500 characters', async () => {
        await renderTasks([]);

        await submitInlineTask('x'.repeat(501));

        expect(await screen.findByText('Use at most 500 characters.')).toBeOnTheScreen();
    });

    it('marks a task as done', async () => {
        await renderTasks();

        await pressControl('checkbox', 'Pay rent');

        expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
    });

    it('returns a completed overdue task on Undo', async () => {
        await renderTasks([buildTask({ title: 'Pay rent', day: '2027-01-10' })]);
        await pressControl('checkbox', 'Pay rent');
        await waitFor(() => expect(screen.queryByLabelText('Overdue')).toBeNull());

        await pressButton('Undo');

        await expectGroup('Overdue', ['Pay rent']);
    });

    it('moves a task to tomorrow by its accessibility action', async () => {
        await renderTasks();

        await runAccessibilityAction('Pay rent', 'Move to Tomorrow');

        await expectGroup('Tomorrow', ['Pay rent']);
    });

    it('reorders a task by its accessibility action', async () => {
        await renderTasks([buildTask({ title: 'First', order: 0 }), buildTask({ title: 'Second', order: 1 })]);

        await runAccessibilityAction('Reorder Second', 'moveUp');

        await expectGroup('Today', ['Second', 'First']);
    });

    it('moves all overdue tasks to today, oldest first', async () => {
        await renderTasks([
            buildTask({ title: 'Newer', day: '2027-01-13' }),
            buildTask({ title: 'Older', day: '2026-12-01' })
        ]);

        await pressButton('Move all to today');

        await expectGroup('Today', ['Older', 'Newer']);
    });

    it('filters by category', async () => {
        await renderTasks([
            buildTask({ title: 'Report', categoryId: getDefaultCategoryId('task', 'work') }),
            buildTask()
        ]);

        await pressControl('checkbox', 'Work');

        await expectGroup('Today', ['Report']);
    });
});

describe('the task editor', () => {
    beforeEach(async () => {
        await renderTasks();
        await pressButton('Pay rent');
    });

    it('saves a new title', async () => {
        await enterText('Title', 'Pay deposit');
        await pressButton('Save');

        await expectGroup('Today', ['Pay deposit']);
    });

    it('saves a new day', async () => {
        await pickValue('Day', { day: '2027-01-18' });
        await pressButton('Save');

        await expectGroup('Monday', ['Pay rent']);
    });

    it('deletes the task', async () => {
        await pressButton('Delete task');

        expect(await screen.findByText('No tasks for this day')).toBeOnTheScreen();
    });

    it('asks before discarding changes', async () => {
        await enterText('Note', 'By transfer');

        await pressButton('Close');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
});
