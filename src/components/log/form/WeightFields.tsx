import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LogFieldsProps } from './LogFieldsProps';
import { NumberField } from './NumberField';
import { ValueBoxRow } from './ValueBox';

export function WeightFields(props: LogFieldsProps) {
    const { t } = useTranslation();
    const unit = useWatch({ control: props.control, name: 'unit' });
    return (
        <ValueBoxRow control={props.control}>
            <NumberField
                {...props}
                autoFocus
                isDecimal
                name="valueNum"
                label={t('log.form.weight', { unit: t(`log.units.${unit}`) })}
            />
        </ValueBoxRow>
    );
}
