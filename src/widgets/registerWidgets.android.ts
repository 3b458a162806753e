import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { renderAndroidWidget } from './android/renderAndroidWidget';
import { readStoredSnapshot } from './android/snapshotStorage';

/** Lets the system redraw a widget from the stored snapshot while the app is closed. */
export function registerWidgets(): void {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
        renderWidget(renderAndroidWidget(await readStoredSnapshot(), widgetInfo));
    });
}
