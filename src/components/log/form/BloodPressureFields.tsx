import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DIASTOLIC, MAX_SYSTOLIC } from '@/schemas/log/logEntry';

import type { LogFieldsProps } from './LogFieldsProps';
import { type Focusable, NumberField } from './NumberField';
import { ValueBoxRow } from './ValueBox';

/** Each field passes the focus on once it is complete, so a reading is typed in one go. */
export function BloodPressureFields({ control, onSubmit }: LogFieldsProps) {
    const { t } = useTranslation();
    const diastolicRef = useRef<Focusable>(null);
    const pulseRef = useRef<Focusable>(null);
    return (
        <ValueBoxRow control={control}>
            <NumberField
                autoFocus
                control={control}
                name="systolic"
                label={t('log.form.systolic')}
                submitsAbove={MAX_SYSTOLIC / 10}
                onSubmit={() => diastolicRef.current?.focus()}
            />
            <NumberField
                ref={diastolicRef}
                control={control}
                name="diastolic"
                label={t('log.form.diastolic')}
                submitsAbove={MAX_DIASTOLIC / 10}
                onSubmit={() => pulseRef.current?.focus()}
            />
            <NumberField
                ref={pulseRef}
                control={control}
                name="pulse"
                label={t('log.form.pulse')}
                onSubmit={onSubmit}
            />
        </ValueBoxRow>
    );
}
