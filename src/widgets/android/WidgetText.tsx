// The widget library calls these components outside React, where the compiler's hook would throw.
'use no memo';

import { type HexColor, TextWidget } from 'react-native-android-widget';

import { fontFamilies, type FontWeight } from '@/constants/typography';

/** Narrows a `#rrggbb` string to the library's colour type. */
export function toHexColor(color: string): HexColor {
    return `#${color.slice(1)}`;
}

interface WidgetTextProps {
    text: string;
    size: number;
    color: string;
    weight?: FontWeight;
    lineCount?: number;
}

export function WidgetText({ text, size, color, weight = 'regular', lineCount = 1 }: WidgetTextProps) {
    return (
        <TextWidget
            text={text}
            maxLines={lineCount}
            truncate="END"
            allowFontScaling={false}
            style={{ fontSize: size, fontFamily: fontFamilies[weight], color: toHexColor(color) }}
        />
    );
}
