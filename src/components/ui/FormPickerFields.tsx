import { type Control, type FieldPath, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { DateField } from './DateField';
import { TimeField } from './TimeField';

interface FormPickerFieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
    label: string;
    /** A field whose error a change to this one can correct. */
    dependentName?: FieldPath<Values>;
}

function usePickerProps<Values extends FieldValues, Output>({
    control,
    name,
    label,
    dependentName
}: FormPickerFieldProps<Values, Output>) {
    const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
    return { label, value: field.value, onChange: field.onChange, isInvalid: fieldState.invalid };
}

/** A `DateField` bound to a react-hook-form field. */
export function FormDateField<Values extends FieldValues, Output>(props: FormPickerFieldProps<Values, Output>) {
    return <DateField {...usePickerProps(props)} />;
}

/** A `TimeField` bound to a react-hook-form field. */
export function FormTimeField<Values extends FieldValues, Output>(props: FormPickerFieldProps<Values, Output>) {
    return <TimeField {...usePickerProps(props)} />;
}
