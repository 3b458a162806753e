import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { SelectRow } from '@/components/ui/SelectRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { palette } from '@/constants/palette';
import { formatWeekday } from '@/domain/dates/dateLabels';
import { listWeekdays } from '@/domain/dates/days';
import { useSetting, useUpdateSettings } from '@/hooks/settings/useSetting';
import { clockFormats, weightUnits } from '@/schemas/settings/settings';

export function FormatSettings() {
    const { t } = useTranslation();
    const updateSettings = useUpdateSettings();
    return (
        <RowCard>
            <SelectRow
                icon="calendar"
                iconColor={palette.teal}
                title={t('settings.weekStart')}
                options={listWeekdays(1).map((value) => ({ value, label: formatWeekday(value) }))}
                value={useSetting('weekStart')}
                onChange={(weekStart) => updateSettings({ weekStart })}
            />
            <SwitchRow
                icon="hash"
                iconColor={palette.slate}
                title={t('settings.weekNumbers')}
                value={useSetting('showWeekNumbers')}
                onChange={(showWeekNumbers) => updateSettings({ showWeekNumbers })}
            />
            <SelectRow
                icon="clock"
                iconColor={palette.amber}
                title={t('settings.clockFormat.label')}
                options={clockFormats.map((value) => ({ value, label: t(`settings.clockFormat.${value}`) }))}
                value={useSetting('clockFormat')}
                onChange={(clockFormat) => updateSettings({ clockFormat })}
            />
            <SelectRow
                icon="scale-bathroom"
                iconColor={palette.blue}
                title={t('settings.weightUnit.label')}
                options={weightUnits.map((value) => ({ value, label: t(`settings.weightUnit.${value}`) }))}
                value={useSetting('weightUnit')}
                onChange={(weightUnit) => updateSettings({ weightUnit })}
            />
        </RowCard>
    );
}
