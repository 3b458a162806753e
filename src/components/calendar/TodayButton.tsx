import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes } from '@/constants/layout';
import { getDayOfMonth } from '@/domain/dates/days';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

/** A calendar icon with today's date, shown while `day` is another day. */
export function TodayButton({ day, onPress }: { day: Day; onPress: () => void }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const today = useToday();
    if (day === today) {
        return null;
    }
    return (
        <Touchable
            aria-label={t('calendar.goToToday')}
            onPress={onPress}
            style={styles.target}
        >
            <View style={styles.icon}>
                <Text
                    allowFontScaling={false}
                    variant="caption"
                    weight="semibold"
                    tone="danger"
                >
                    {getDayOfMonth(today)}
                </Text>
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    icon: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderTopWidth: 4,
        borderRadius: radii.tag,
        borderColor: colors.danger
    }
}));
