import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import type { ThemeColorName } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useTheme } from '@/hooks/ui/useTheme';

import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Row } from './Row';
import { Subtitle } from './Subtitle';
import { Text } from './Text';

export interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Puts the icon on a square tinted with this colour. */
    iconColor?: string;
    tone?: ThemeColorName;
    value?: string;
    /** Marks the row whose detail is shown in another pane. */
    isSelected?: boolean;
    /** Controls or decoration at the end of the row. */
    children?: ReactNode;
    onPress?: () => void;
    /** Defaults to true for a row with `onPress`. */
    hasChevron?: boolean;
}

export function ListRow({
    title,
    subtitle,
    icon,
    iconColor,
    tone,
    value,
    isSelected,
    children,
    onPress,
    hasChevron
}: ListRowProps) {
    const { colors } = useTheme();
    const { hasLargeText } = useFontScale();
    return (
        <Row
            onPress={onPress}
            style={isSelected && { backgroundColor: colors.accentSoft }}
        >
            {icon &&
                (iconColor ? (
                    <IconSquare
                        icon={icon}
                        color={iconColor}
                    />
                ) : (
                    <Icon
                        name={icon}
                        size={18}
                        tone={tone}
                    />
                ))}
            <View style={[styles.content, hasLargeText && styles.wrapped]}>
                <View style={[styles.texts, hasLargeText && children ? styles.besideControl : null]}>
                    <Text tone={tone}>{title}</Text>
                    <Subtitle text={subtitle} />
                </View>
                {value ? (
                    <Text
                        tone="textMuted"
                        style={!hasLargeText && styles.value}
                    >
                        {value}
                    </Text>
                ) : null}
                {children}
            </View>
            {(hasChevron ?? onPress !== undefined) && (
                <Icon
                    name="chevron-right"
                    size={18}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.small },
    wrapped: { flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: spacing.tight },
    // Leaves room for a switch or a tag; a wider control wraps.
    besideControl: { maxWidth: '64%' },
    texts: { flexGrow: 1, flexShrink: 1, minWidth: '18%', paddingVertical: spacing.small },
    value: { maxWidth: '62%', paddingVertical: spacing.small, textAlign: 'right' }
});
