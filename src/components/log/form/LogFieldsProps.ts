import type { LogFormControl } from '@/hooks/log/useLogEntryForm';

export interface LogFieldsProps {
    control: LogFormControl;
    onSubmit: () => void;
}
