import { screen, waitFor } from '@testing-library/react-native';

import type { PickedPhoto } from '@/platform/photos/PhotoPicker';

import { enterText, pressButton } from '../support/interactions';
import { buildPhoto } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';

const pickedPhoto: PickedPhoto = { readJpeg: async () => new Uint8Array([0xff, 0xd8]) };

it('adds each chosen photo with the caption', async () => {
    const { platform } = await renderApp({ path: '/photos' });
    platform.photoPicker.pickFromLibrary.mockResolvedValue([pickedPhoto, pickedPhoto]);

    await pressButton('Add photos');
    await enterText('Caption', 'Harbour');
    await pressButton('Choose photos');

    await waitFor(() => expect(screen.getAllByLabelText('Harbour, Thu 14 Jan')).toHaveLength(2));
});

it('points to Settings when the camera is denied', async () => {
    const { platform } = await renderApp({ path: '/photos' });
    platform.photoPicker.takePhoto.mockResolvedValue('denied');

    await pressButton('Add photos');
    await pressButton('Take a photo');

    expect(await screen.findByText('Allow access in Settings')).toBeOnTheScreen();
});

it('steps to the next older photo in the viewer', async () => {
    const photo = buildPhoto();
    await renderApp({
        path: `/photos/${photo.id}`,
        records: { logEntry: [photo, buildPhoto({ day: '2026-12-25', note: 'Snow' })] }
    });

    await pressButton('Next photo');

    expect(await screen.findByText('Snow')).toBeOnTheScreen();
});

it('returns to the grid after deleting in the viewer', async () => {
    await renderApp({ path: '/photos', records: { logEntry: [buildPhoto()] } });

    await pressButton('Photo, Thu 14 Jan');
    await pressButton('Edit photo');
    await pressButton('Delete');

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});
