import { widgetNames } from '@/constants/widgetNames';

import type { WidgetHost } from './WidgetHost';
import { IosWidget, type IosWidgetProps } from './ios/IosWidget';

export const systemWidgetHost: WidgetHost = {
    async publishSnapshot({ palettes, timeline }) {
        // Importing expo-widgets loads its native module, which start-up does not need.
        const { createWidget } = await import('expo-widgets');
        for (const name of widgetNames) {
            createWidget<IosWidgetProps>(name, IosWidget).updateTimeline(
                timeline.map(({ startTime, widgets }) => ({
                    date: new Date(startTime),
                    props: { palettes, content: widgets[name] }
                }))
            );
        }
    }
};
