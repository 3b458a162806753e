import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStepImport } from '@/hooks/log/useStepImport';

import type { LogFieldsProps } from './LogFieldsProps';
import { NumberField } from './NumberField';
import { ValueBoxRow } from './ValueBox';

export function StepsFields(props: LogFieldsProps) {
    const { t } = useTranslation();
    const { isAvailable, isEnabled, isDenied, setEnabled } = useStepImport();
    return (
        <>
            <ValueBoxRow control={props.control}>
                <NumberField
                    {...props}
                    autoFocus
                    name="valueNum"
                    label={t('log.form.steps')}
                />
            </ValueBoxRow>
            {isAvailable && (
                <RowCard>
                    <SwitchRow
                        title={t('log.stepImport.title')}
                        subtitle={t('log.stepImport.description')}
                        value={isEnabled}
                        onChange={setEnabled}
                    />
                </RowCard>
            )}
            {isDenied && <PermissionNotice permission="steps" />}
        </>
    );
}
