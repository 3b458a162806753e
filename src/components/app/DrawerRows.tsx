import { StyleSheet } from 'react-native';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';

interface DrawerToggleProps {
    label: string;
    color: string;
    isChecked: boolean;
    onToggle: () => void;
}

export function DrawerToggle({ label, color, isChecked, onToggle }: DrawerToggleProps) {
    return (
        <Touchable
            role="checkbox"
            aria-checked={isChecked}
            onPress={onToggle}
            style={styles.row}
        >
            <CheckCircle
                isChecked={isChecked}
                color={color}
            />
            <Text
                numberOfLines={2}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

export function DrawerLink({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
    return (
        <Touchable
            onPress={onPress}
            style={styles.row}
        >
            <Icon
                name={icon}
                size={22}
            />
            <Text style={styles.label}>{label}</Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: spacing.tight
    },
    label: { flex: 1 }
});
