// The widget library calls these components outside React, where the compiler's hook would throw.
'use no memo';

import { SvgWidget } from 'react-native-android-widget';

import type { ChartSize } from '@/domain/log/chartLayout';

const ICON_SIZE = { width: 18, height: 18 };
const CIRCLE_PATH = 'M1 9a8 8 0 1 0 16 0a8 8 0 1 0-16 0';

const iconPaths = {
    unchecked: CIRCLE_PATH,
    checked: `${CIRCLE_PATH}M5.5 9.5l2.5 2.5l4.5-5`,
    exam: 'M9 5Q8 3 2 3V14Q8 14 9 16Q10 14 16 14V3Q10 3 9 5V16',
    weight: 'M5 2H13Q16 2 16 5V13Q16 16 13 16H5Q2 16 2 13V5Q2 2 5 2M6 7Q9 4 12 7M9 9L10 6',
    refresh: 'M15 11A6.3 6.3 0 1 1 14.5 6M15 2V6H11'
};

/** Strokes SVG path data. */
export function WidgetDrawing({ size, color, path }: { size: ChartSize; color: string; path: string }) {
    const stroke = `fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
    const viewBox = `0 0 ${size.width} ${size.height}`;
    return (
        <SvgWidget
            style={size}
            svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><path d="${path}" ${stroke}/></svg>`}
        />
    );
}

export function WidgetIcon({ name, color }: { name: keyof typeof iconPaths; color: string }) {
    return (
        <WidgetDrawing
            size={ICON_SIZE}
            color={color}
            path={iconPaths[name]}
        />
    );
}
