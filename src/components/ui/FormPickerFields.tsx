import { type Control, type FieldPath, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { DateField } from './DateField';
import { ListRow } from './ListRow';
import { RowError } from './RowError';
import { TimeField } from './TimeField';

interface FormPickerFieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
    label: string;
    /** Fields whose errors a change to this one can correct. */
    dependentNames?: FieldPath<Values>[];
}

function usePickerProps<Values extends FieldValues, Output>({
    control,
    name,
    label,
    dependentNames
}: FormPickerFieldProps<Values, Output>) {
    const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
    return {
        label,
        value: field.value,
        onChange: field.onChange,
        isInvalid: fieldState.invalid,
        errorMessage: fieldState.error?.message
    };
}

/** A `DateField` bound to a react-hook-form field. */
export function FormDateField<Values extends FieldValues, Output>(props: FormPickerFieldProps<Values, Output>) {
    return <DateField {...usePickerProps(props)} />;
}

/** A row of a `RowCard` with a `FormDateField` and its error. */
export function FormDateRow<Values extends FieldValues, Output>(props: FormPickerFieldProps<Values, Output>) {
    const { errorMessage, ...fieldProps } = usePickerProps(props);
    return (
        <>
            <ListRow
                icon="calendar"
                title={props.label}
            >
                <DateField {...fieldProps} />
            </ListRow>
            <RowError message={errorMessage} />
        </>
    );
}

/** A `TimeField` bound to a react-hook-form field. */
export function FormTimeField<Values extends FieldValues, Output>(props: FormPickerFieldProps<Values, Output>) {
    return <TimeField {...usePickerProps(props)} />;
}
