import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/layout';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowError } from './RowError';
import { TextInput } from './TextInput';

interface FormNumberRowProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
    icon: IconName;
    title: string;
    /** The accessible name. Defaults to `title`. */
    label?: string;
    inputMode: 'numeric' | 'decimal';
}

/** A row of a `RowCard` whose title stays visible beside a short number, which the form holds as text. */
export function FormNumberRow<Values extends FieldValues, Output>({
    control,
    name,
    icon,
    title,
    label = title,
    inputMode
}: FormNumberRowProps<Values, Output>) {
    const {
        field: { ref, value, onChange },
        fieldState
    } = useController({ control, name });
    return (
        <>
            <ListRow
                icon={icon}
                title={title}
            >
                <TextInput
                    ref={ref}
                    selectTextOnFocus
                    label={label}
                    placeholder="0"
                    inputMode={inputMode}
                    returnKeyType="done"
                    value={value}
                    onChangeText={onChange}
                    style={styles.input}
                />
            </ListRow>
            <RowError message={fieldState.error?.message} />
        </>
    );
}

const styles = StyleSheet.create({
    input: { width: '55%', minHeight: sizes.touchTarget, textAlign: 'right' }
});
