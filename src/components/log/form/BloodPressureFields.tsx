import { useTranslation } from 'react-i18next';

import { MAX_DIASTOLIC, MAX_SYSTOLIC } from '@/schemas/log/logEntry';

import type { LogFieldsProps } from './LogFieldsProps';
import { NumberField } from './NumberField';
import { ValueBoxRow } from './ValueBox';

/** Each field passes the focus on once it is complete, so a reading is typed in one go. */
export function BloodPressureFields({ control, onSubmit, focusField }: LogFieldsProps) {
    const { t } = useTranslation();
    return (
        <ValueBoxRow control={control}>
            <NumberField
                autoFocus
                control={control}
                name="systolic"
                label={t('log.form.systolic')}
                submitsAbove={MAX_SYSTOLIC / 10}
                onSubmit={() => focusField('diastolic')}
            />
            <NumberField
                control={control}
                name="diastolic"
                label={t('log.form.diastolic')}
                submitsAbove={MAX_DIASTOLIC / 10}
                onSubmit={() => focusField('pulse')}
            />
            <NumberField
                control={control}
                name="pulse"
                label={t('log.form.pulse')}
                onSubmit={onSubmit}
            />
        </ValueBoxRow>
    );
}
