import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { numberFieldNames } from '@/domain/log/LogTypeRule';
import type { LogFormControl } from '@/hooks/log/useLogEntryForm';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

interface ValueBoxProps {
    label: string;
    isFocused?: boolean;
    isInvalid?: boolean;
    children: ReactNode;
}

/** The labelled frame of one large value. */
export function ValueBox({ label, isFocused, isInvalid, children }: ValueBoxProps) {
    const styles = useStyles();
    return (
        <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
            <Text
                aria-hidden
                isCompact
                numberOfLines={1}
                variant="secondary"
                tone="textMuted"
            >
                {label}
            </Text>
            {children}
        </View>
    );
}

/** Lays boxes side by side, with the errors of the form's number fields below them. */
export function ValueBoxRow({ control, children }: { control: LogFormControl; children: ReactNode }) {
    const styles = useStyles();
    const { errors } = useFormState({ control });
    const messages = uniq(compact(numberFieldNames.map((name) => errors[name]?.message)));
    return (
        <View>
            <View style={styles.row}>{children}</View>
            {messages.map((message) => (
                <FieldError
                    key={message}
                    message={message}
                />
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: { flexDirection: 'row', gap: spacing.small },
    box: {
        paddingTop: spacing.gap,
        paddingBottom: spacing.tight,
        paddingHorizontal: 12,
        borderWidth: 2,
        borderRadius: radii.field,
        borderColor: colors.border
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger }
}));
