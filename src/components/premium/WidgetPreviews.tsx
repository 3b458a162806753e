import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import { widgetNames } from '@/constants/widgetNames';
import { loadWidgetData, widgetDataTables } from '@/database/widgets/loadWidgetData';
import { buildWidgetContents } from '@/domain/widgets/buildWidgetSnapshot';
import { getWidgetPalette } from '@/domain/widgets/getWidgetPalette';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import { usePremium } from '@/hooks/premium/usePremium';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToday } from '@/hooks/useClock';
import { mixColors } from '@/lib/colors';
import type { WidgetDesign } from '@/schemas/premium/premiumSettings';

import { WidgetPreview } from './WidgetPreview';

/** The four widgets in `design`, with the user's own data, on a stand-in for their wallpaper. */
export function WidgetPreviews({ design }: { design: WidgetDesign }) {
    const { mode, colors } = useTheme();
    const today = useToday();
    const premiumState = usePremium((state) => state);
    const options = { ...premiumState, ...useDisplayUnits(), weekStart: useSetting('weekStart') };
    const data = useDatabaseQuery({
        queryKey: ['widgetData', today],
        tables: widgetDataTables,
        query: (orm) => loadWidgetData(orm, today)
    });
    const contents = data && buildWidgetContents(data, today, options);

    return (
        <View style={[styles.wallpaper, { backgroundColor: mixColors(palette.slate, colors.background, 0.55) }]}>
            {contents &&
                widgetNames.map((name) => (
                    <WidgetPreview
                        key={name}
                        content={contents[name]}
                        colors={getWidgetPalette(design, premiumState.colorTheme, mode)}
                    />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    wallpaper: {
        minHeight: 346,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.gap,
        padding: spacing.gap,
        borderRadius: 28
    }
});
