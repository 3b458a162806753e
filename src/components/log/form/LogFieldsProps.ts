import type { NumberFieldName } from '@/domain/log/LogTypeRule';
import type { LogFormControl } from '@/hooks/log/useLogEntryForm';

export interface LogFieldsProps {
    control: LogFormControl;
    onSubmit: () => void;
    focusField: (name: NumberFieldName) => void;
}
