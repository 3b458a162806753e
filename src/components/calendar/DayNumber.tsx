import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ThemeColorName } from '@/constants/theme';
import { getDayOfMonth } from '@/domain/dates/days';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Day } from '@/schemas/fields';

export type DayEmphasis = 'none' | 'muted' | 'today' | 'unselectedToday' | 'selected';

const emphasisTones: Record<DayEmphasis, ThemeColorName> = {
    none: 'text',
    muted: 'textMuted',
    today: 'onFill',
    unselectedToday: 'danger',
    selected: 'onAccent'
};

export function DayNumber({ day, emphasis, isLarge }: { day: Day; emphasis: DayEmphasis; isLarge?: boolean }) {
    const styles = useStyles();
    const isPlain = emphasis === 'none' || emphasis === 'muted';
    return (
        <View
            style={[
                styles.circle,
                isLarge && styles.large,
                emphasis === 'today' && styles.today,
                emphasis === 'selected' && styles.selected
            ]}
        >
            <Text
                isCompact
                weight={isPlain ? 'regular' : 'semibold'}
                tone={emphasisTones[emphasis]}
                style={styles.number}
            >
                {getDayOfMonth(day)}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    circle: { minWidth: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
    large: { minWidth: 32, height: 32 },
    today: { overflow: 'hidden', backgroundColor: colors.todayIndicator },
    selected: { overflow: 'hidden', backgroundColor: colors.accent },
    number: { fontSize: 14, lineHeight: 18 }
}));
