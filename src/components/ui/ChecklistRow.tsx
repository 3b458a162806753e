import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { useHaptics } from '@/hooks/ui/useHaptics';

import { CheckCircle } from './CheckCircle';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowAction {
    label: string;
    onActivate: () => void;
}

interface ChecklistRowProps {
    title: string;
    subtitle?: string;
    color: string;
    isDone: boolean;
    onToggle: () => void;
    /** Defaults to `onToggle`. */
    onOpen?: () => void;
    /** Screen reader equivalents of the row's gestures. */
    actions?: RowAction[];
    children?: ReactNode;
}

export function ChecklistRow({
    title,
    subtitle,
    color,
    isDone,
    onToggle,
    onOpen = onToggle,
    actions = [],
    children
}: ChecklistRowProps) {
    const haptics = useHaptics();

    function handleToggle() {
        haptics.playSelection();
        onToggle();
    }

    return (
        <Row style={styles.row}>
            <Touchable
                role="checkbox"
                aria-label={title}
                aria-checked={isDone}
                onPress={handleToggle}
                style={styles.checkbox}
            >
                <CheckCircle
                    isChecked={isDone}
                    color={color}
                />
            </Touchable>
            <Touchable
                accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
                onAccessibilityAction={({ nativeEvent }) =>
                    actions.find(({ label }) => label === nativeEvent.actionName)?.onActivate()
                }
                onPress={onOpen}
                style={styles.texts}
            >
                <Text
                    numberOfLines={3}
                    tone={isDone ? 'textMuted' : 'text'}
                    style={isDone && styles.doneTitle}
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text
                        numberOfLines={2}
                        variant="secondary"
                        tone="textMuted"
                    >
                        {subtitle}
                    </Text>
                ) : null}
            </Touchable>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { columnGap: 0, paddingLeft: 0 },
    checkbox: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: spacing.card, paddingRight: 12 },
    texts: {
        flex: 1,
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        paddingVertical: spacing.small,
        paddingRight: spacing.small
    },
    doneTitle: { textDecorationLine: 'line-through' }
});
