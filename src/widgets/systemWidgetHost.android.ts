import { requestWidgetUpdate } from 'react-native-android-widget';

import { widgetNames } from '@/constants/widgetNames';

import type { WidgetHost } from './WidgetHost';
import { renderAndroidWidget } from './android/renderAndroidWidget';
import { storeSnapshot } from './android/snapshotStorage';

export const systemWidgetHost: WidgetHost = {
    async publishSnapshot(snapshot) {
        await storeSnapshot(snapshot);
        for (const widgetName of widgetNames) {
            await requestWidgetUpdate({ widgetName, renderWidget: (info) => renderAndroidWidget(snapshot, info) });
        }
    }
};
