import { screen } from '@testing-library/react-native';

import { drawLine, layOutInkPage, TABLET_SIZE } from '../support/inkInteractions';
import { renderApp, restartApp } from '../support/renderApp';

const PAGE_PATH = '/day/2027-01-14?segment=page';

async function drawAndSave() {
    const { platform } = await renderApp({ path: PAGE_PATH, windowSize: TABLET_SIZE });
    await layOutInkPage();
    await drawLine(10);
    await drawLine(80);
    await screen.findByText('Saved');
    return platform;
}

it('shows the strokes again when the page is reopened', async () => {
    const platform = await drawAndSave();

    await restartApp(platform, PAGE_PATH);

    expect(await screen.findByRole('img', { name: 'Handwriting, 2 strokes' })).toBeOnTheScreen();
});

it('marks the day on the Calendar', async () => {
    const platform = await drawAndSave();

    await restartApp(platform);

    expect(await screen.findByRole('button', { name: /^Thursday 14 January.*handwriting/i })).toBeOnTheScreen();
});
