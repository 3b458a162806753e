import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Note } from '@/schemas/notes/note';

import { buildEvent, buildTask } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { buildFolder, buildNote } from '../support/noteBuilders';
import { renderApp, restartApp } from '../support/renderApp';

function renderNotes(notes: Note[] = []) {
    return renderApp({ path: '/notes', records: { note: notes } });
}

function renderNote(note: Note, otherNotes: Note[] = []) {
    return renderApp({ path: `/notes/${note.id}`, records: { note: [note, ...otherNotes] } });
}

function expectNoText(text: string) {
    return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

describe('the Notes tab', () => {
    it('lists a note that was written and closed without a Save button', async () => {
        await renderNotes();
        await pressButton('New note');

        await enterText('Title', 'Ski weekend');
        await pressButton('Back');

        expect(await screen.findByText('Ski weekend')).toBeOnTheScreen();
    });

    it('discards a new note that was left blank', async () => {
        await renderNotes();
        await pressButton('New note');
        await pressButton('Pin');
        await screen.findByText('Saved');

        await pressButton('Back');

        expect(await screen.findByText('Create your first note')).toBeOnTheScreen();
    });

    it('filters by a tag chip', async () => {
        await renderNotes([buildNote({ title: 'Soup', tags: ['recipes'] }), buildNote({ title: 'Parking' })]);

        await pressControl('checkbox', '#recipes');

        await expectNoText('Parking');
        expect(screen.getByText('Soup')).toBeOnTheScreen();
    });

    it('says when the search bar matches no note', async () => {
        await renderNotes([buildNote()]);

        await enterText('Search notes', 'teapot');

        expect(await screen.findByText('No notes found')).toBeOnTheScreen();
    });

    it('pins a note from its menu', async () => {
        const { user } = await renderNotes([buildNote({ title: 'Soup' })]);
        await user.longPress(await screen.findByText('Soup'));

        await pressButton('Pin');

        expect(await screen.findByRole('heading', { name: 'Pinned' })).toBeOnTheScreen();
    });

    it('opens a note beside the list on a wide screen', async () => {
        await renderApp({
            path: '/notes',
            windowSize: { width: 1180, height: 820 },
            records: { note: [buildNote({ title: 'Soup' })] }
        });

        await pressButton(/^Soup/);

        await screen.findByDisplayValue('Soup');
        expect(screen.getByLabelText('Search notes')).toBeOnTheScreen();
    });

    it('keeps the open note and its unsaved text when a rotation removes the second pane', async () => {
        await renderApp({
            path: '/notes',
            windowSize: { width: 1180, height: 820 },
            records: { note: [buildNote({ title: 'Soup' })] }
        });
        await pressButton(/^Soup/);
        await enterText('Title', 'Lentil soup');

        await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), width: 820, height: 1180 } }));

        await screen.findByRole('button', { name: 'Back' });
        expect(await screen.findByDisplayValue('Lentil soup')).toBeOnTheScreen();
    });

    it('restores a note from the trash', async () => {
        await renderNotes([buildNote({ title: 'Soup' })]);
        await pressButton(/^Soup/);
        await pressButton('Move to trash');
        await pressButton(/^Trash/);

        await pressButton('Restore Soup');
        await screen.findByText('The trash is empty');
        await pressButton('Back');

        expect(await screen.findByText('Soup')).toBeOnTheScreen();
    });
});

describe('folders', () => {
    it('creates a note in the open folder', async () => {
        await renderNotes();
        await pressButton('New folder');
        await enterText('Folder name', 'Recipes');
        await pressButton('Save');
        await pressButton(/^Recipes/);
        await screen.findByText('No notes in this folder');
        await pressButton('New note');

        expect(await screen.findByRole('button', { name: 'Folder: Recipes' })).toBeOnTheScreen();
    });

    it('refuses the name of a sibling', async () => {
        await renderApp({ path: '/notes', records: { folder: [buildFolder({ name: 'Recipes' })] } });
        await pressButton('New folder');

        await enterText('Folder name', 'recipes');
        await pressButton('Save');

        expect(await screen.findByText('There is already a folder with this name here.')).toBeOnTheScreen();
    });

    it('renames a folder', async () => {
        const folder = buildFolder();
        await renderApp({ path: `/folders/${folder.id}`, records: { folder: [folder] } });
        await pressButton('Folder options');
        await pressButton('Rename folder');

        await enterText('Folder name', 'Garden');
        await pressButton('Save');

        expect(await screen.findByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
    });

    it('does not offer to move a folder into its own child', async () => {
        const parent = buildFolder();
        const folders = [
            parent,
            buildFolder({ name: 'Recipes', parentId: parent.id }),
            buildFolder({ name: 'Office' })
        ];
        await renderApp({ path: `/folders/${parent.id}`, records: { folder: folders } });
        await pressButton('Folder options');

        await pressButton('Move folder');

        await screen.findByRole('radio', { name: 'Office' });
        expect(screen.queryByRole('radio', { name: /Recipes/ })).toBeNull();
    });
});

describe('the editor', () => {
    it('keeps a box that was ticked in the reading view', async () => {
        const note = buildNote({ body: '- [ ] Milk\n- [ ] Eggs' });
        const { platform } = await renderNote(note);

        await pressControl('checkbox', 'Eggs');
        await screen.findByText('Saved');
        await restartApp(platform, `/notes/${note.id}`);
        await pressButton('Edit text');

        expect(screen.getByLabelText('Note text')).toHaveProp('value', '- [ ] Milk\n- [x] Eggs');
    });

    it('formats the selection from the toolbar', async () => {
        await renderNote(buildNote({ body: 'Buy milk' }));
        await pressButton('Edit text');
        await fireEventAsync(screen.getByLabelText('Note text'), 'selectionChange', {
            nativeEvent: { selection: { start: 4, end: 8 } }
        });

        await pressButton('Bold');

        expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Buy **milk**');
    });

    it('continues a checklist on Return', async () => {
        const { user } = await renderNote(buildNote({ body: '- [x] Milk' }));
        await pressButton('Edit text');

        await user.type(screen.getByLabelText('Note text'), '\nTea');

        expect(screen.getByLabelText('Note text')).toHaveProp('value', '- [x] Milk\n- [ ] Tea');
    });

    it('adds a tag that it suggests from other notes', async () => {
        await renderNote(buildNote(), [buildNote({ tags: ['travel', 'ideas'] })]);
        await pressButton('Tags');
        await enterText('Add a tag', 'tra');

        await pressButton('#travel');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: 'Tags: travel' })).toBeOnTheScreen();
    });

    it('puts a note with a day on that Day page', async () => {
        const { platform } = await renderNote(buildNote({ title: 'Soup' }));

        await pressButton('Add a day');
        await screen.findByText('Saved');
        await restartApp(platform, '/day/2027-01-14');

        expect(await screen.findByText('Soup')).toBeOnTheScreen();
    });

    it('refuses a body over 200,000 characters', async () => {
        await renderNote(buildNote());

        await enterText('Note text', 'x'.repeat(200_001));

        expect(await screen.findByText('Use at most 200,000 characters.')).toBeOnTheScreen();
    });

    it('says that a linked note no longer exists', async () => {
        await renderApp({ path: `/notes/${buildNote().id}` });

        expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
    });
});

describe('a conflict copy', () => {
    async function openComparison() {
        const origin = buildNote({ body: 'milk, eggs' });
        await renderNote(buildNote({ body: 'milk, tea', conflictOrigin: { type: 'note', id: origin.id } }), [origin]);
        await pressButton('Compare');
    }

    it('shows its text beside that of its origin', async () => {
        await openComparison();

        expect(within(await screen.findByLabelText('In the note now')).getByText('milk, eggs')).toBeOnTheScreen();
        expect(within(screen.getByLabelText('Conflict copy')).getByText('milk, tea')).toBeOnTheScreen();
    });

    it('replaces the text of its origin when it is kept', async () => {
        await openComparison();

        await pressButton('Keep the copy');
        await pressControl('tab', 'Notes');

        await screen.findByText('milk, tea');
        await expectNoText('milk, eggs');
    });
});

describe('the Search screen', () => {
    it('groups the results by kind', async () => {
        await renderApp({
            records: { event: [buildEvent({ title: 'Rent review' })], task: [buildTask({ title: 'Pay rent' })] }
        });
        await pressButton('Search');

        await enterText('Search everything', 'rent');

        expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
        expect(screen.getByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
    });

    it('opens a result', async () => {
        await renderApp({ path: '/search', records: { note: [buildNote({ title: 'Café list' })] } });
        await enterText('Search everything', 'cafe');

        await pressButton(/Café list/);

        expect(await screen.findByDisplayValue('Café list')).toBeOnTheScreen();
    });

    it('lists every result of a group after See all', async () => {
        const tasks = Array.from({ length: 6 }, () => buildTask({ title: 'Pay rent' }));
        await renderApp({ path: '/search', records: { task: tasks } });
        await enterText('Search everything', 'rent');

        await pressButton('See all');

        await waitFor(() => expect(screen.getAllByText('Pay rent')).toHaveLength(6));
    });

    it('says when nothing matches', async () => {
        await renderApp({ path: '/search' });

        await enterText('Search everything', 'teapot');

        expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
    });
});
