import { useTranslation } from 'react-i18next';

import type { LogFieldsProps } from './LogFieldsProps';
import { NumberField } from './NumberField';
import { ValueBoxRow } from './ValueBox';

const fieldNames = ['systolic', 'diastolic', 'pulse'] as const;

export function BloodPressureFields(props: LogFieldsProps) {
    const { t } = useTranslation();
    return (
        <ValueBoxRow control={props.control}>
            {fieldNames.map((name, index) => (
                <NumberField
                    key={name}
                    {...props}
                    autoFocus={index === 0}
                    name={name}
                    label={t(`log.form.${name}`)}
                />
            ))}
        </ValueBoxRow>
    );
}
