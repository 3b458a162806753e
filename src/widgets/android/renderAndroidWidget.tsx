import { FlexWidget, type WidgetInfo, type WidgetRepresentation } from 'react-native-android-widget';
import { z } from 'zod';

import { radii } from '@/constants/layout';
import { DEFAULT_COLOR_THEME, type Theme } from '@/constants/theme';
import { widgetNames } from '@/constants/widgetNames';
import { findWidgetContent } from '@/domain/widgets/buildWidgetSnapshot';
import { getWidgetPalette } from '@/domain/widgets/getWidgetPalette';
import { buildExpiredContent } from '@/domain/widgets/widgetContents';
import { DEFAULT_WIDGET_DESIGN } from '@/schemas/premium/premiumSettings';
import type { WidgetSnapshot } from '@/schemas/widgets/widgetSnapshot';

import { toHexColor } from './WidgetText';
import { ChecklistLayout, FigureLayout, MonthLayout } from './widgetLayouts';

const PADDING = 14;

/** Returns the light and dark forms of the widget that `info` describes, as of now. */
export function renderAndroidWidget(snapshot: WidgetSnapshot | null, info: WidgetInfo): WidgetRepresentation {
    const name = z.enum(widgetNames).parse(info.widgetName);
    const content = (snapshot && findWidgetContent(snapshot, name, Date.now())) ?? buildExpiredContent();
    const size = { width: info.width - 2 * PADDING, height: info.height - 2 * PADDING };

    function renderForMode(mode: Theme['mode']) {
        const colors = snapshot?.palettes[mode] ?? getWidgetPalette(DEFAULT_WIDGET_DESIGN, DEFAULT_COLOR_THEME, mode);
        return (
            <FlexWidget
                accessibilityLabel={content.label}
                clickAction="OPEN_URI"
                clickActionData={{ uri: content.url }}
                style={{
                    width: 'match_parent',
                    height: 'match_parent',
                    padding: PADDING,
                    borderRadius: radii.sheet,
                    backgroundColor: toHexColor(colors.background)
                }}
            >
                {content.layout === 'checklist' && (
                    <ChecklistLayout
                        content={content}
                        colors={colors}
                        size={size}
                    />
                )}
                {content.layout === 'month' && (
                    <MonthLayout
                        content={content}
                        colors={colors}
                        size={size}
                    />
                )}
                {content.layout === 'figure' && (
                    <FigureLayout
                        content={content}
                        colors={colors}
                        size={size}
                    />
                )}
            </FlexWidget>
        );
    }

    return { light: renderForMode('light'), dark: renderForMode('dark') };
}
