import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { formatPeriodTime } from '@/domain/school/periodLabels';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';
import { joinDetails } from '@/lib/joinDetails';
import type { Period } from '@/schemas/school/period';

const NARROW_COLUMN_WIDTH = 48;
const REGULAR_COLUMN_WIDTH = 56;
const WIDE_COLUMN_WIDTH = 84;

interface PeriodBlockProps {
    period: Period;
    columnWidth?: number;
    isInProgress: boolean;
    isSelected: boolean;
    onPress: () => void;
    /** The position and size in the column. */
    style: ViewStyle;
}

function getTextLayout(columnWidth: number): { variant: TextVariant; paddingHorizontal: number } {
    if (columnWidth < REGULAR_COLUMN_WIDTH) {
        return { variant: 'cell', paddingHorizontal: columnWidth < NARROW_COLUMN_WIDTH ? 2 : 4 };
    }
    return columnWidth < WIDE_COLUMN_WIDTH
        ? { variant: 'caption', paddingHorizontal: 5 }
        : { variant: 'secondary', paddingHorizontal: 8 };
}

export function PeriodBlock({
    period,
    columnWidth = REGULAR_COLUMN_WIDTH,
    isInProgress,
    isSelected,
    onPress,
    style
}: PeriodBlockProps) {
    const { t } = useTranslation();
    const theme = useTheme();
    const clockFormat = useSetting('clockFormat');
    const tint = getTint(theme, period.color);
    const { variant, paddingHorizontal } = getTextLayout(columnWidth);
    const status = isInProgress && t('school.period.inProgress');
    const outlineColor = isInProgress ? theme.colors.todayIndicator : period.color;
    // A single word is cut with an ellipsis instead of being broken across lines.
    const lineCount = Math.min(period.subject.split(/\s+/).length, 2 * period.slotCount);

    return (
        <Touchable
            aria-label={joinDetails(period.subject, formatPeriodTime(period, clockFormat), period.room, status)}
            onPress={onPress}
            style={[
                styles.block,
                style,
                { paddingHorizontal, backgroundColor: tint.background },
                (isInProgress || isSelected) && { boxShadow: `inset 0 0 0 1.5px ${outlineColor}` }
            ]}
        >
            <Text
                isCompact
                numberOfLines={lineCount}
                variant={variant}
                weight="medium"
                color={tint.foreground}
            >
                {period.subject}
            </Text>
            {status && (
                <Text
                    isCompact
                    variant="cell"
                    weight="semibold"
                    tone="danger"
                    style={styles.status}
                >
                    {status}
                </Text>
            )}
            <Text
                isCompact
                numberOfLines={1}
                variant={variant}
                color={tint.foreground}
            >
                {period.room}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    block: {
        position: 'absolute',
        justifyContent: 'space-between',
        overflow: 'hidden',
        paddingVertical: 5,
        borderRadius: radii.iconSquare
    },
    status: { flexGrow: 1 }
});
