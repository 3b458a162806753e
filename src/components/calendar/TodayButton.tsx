import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes } from '@/constants/layout';
import { getDayOfMonth } from '@/domain/dates/days';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useToday } from '@/hooks/useClock';

/** A calendar leaf that shows today's date. */
export function TodayButton({ onPress }: { onPress: () => void }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const today = useToday();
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
