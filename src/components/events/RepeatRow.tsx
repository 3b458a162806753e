import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { describeRule } from '@/domain/events/recurrence/describeRule';
import {
    buildPattern,
    formatPattern,
    listMonthlyModes,
    type RepeatPattern,
    type RuleAnchor,
    WORKING_WEEKDAYS
} from '@/domain/events/recurrence/repeatPattern';

import { CustomRepeatSheet } from './CustomRepeatSheet';

const CUSTOM_OPTION = 'custom';

function listPresetRules(anchor: RuleAnchor): string[] {
    const presets: Partial<RepeatPattern>[] = [
        { frequency: 'daily' },
        { weekdays: WORKING_WEEKDAYS },
        { frequency: 'weekly' },
        { frequency: 'weekly', interval: 2 },
        ...listMonthlyModes(anchor.startDay).map((monthlyMode) => ({ frequency: 'monthly' as const, monthlyMode })),
        { frequency: 'yearly' }
    ];
    return presets.map((fields) => formatPattern(buildPattern(anchor.startDay, fields), anchor));
}

interface RepeatRowProps {
    rule: string | null;
    anchor: RuleAnchor;
    /** The anchor of `rule`, when it is not the `anchor` that a newly chosen rule gets. */
    ruleAnchor?: RuleAnchor;
    onChange: (rule: string | null) => void;
}

export function RepeatRow({ rule, anchor, ruleAnchor = anchor, onChange }: RepeatRowProps) {
    const { t } = useTranslation();
    const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
    const closeSheet = () => setOpenSheet(null);
    const title = t('events.repeat.title');
    const description = describeRule(rule, ruleAnchor);

    function listOptions() {
        const ruleOptions = uniq([null, ...listPresetRules(anchor), rule]).map((value) => ({
            value,
            label: value === rule ? description : describeRule(value, anchor)
        }));
        // An imported rule can spell a preset differently.
        const distinctOptions = ruleOptions.filter(({ value, label }) => value === rule || label !== description);
        return [...distinctOptions, { value: CUSTOM_OPTION, label: t('events.repeat.customOption') }];
    }

    return (
        <>
            <ListRow
                icon="repeat"
                title={title}
                value={description}
                onPress={() => setOpenSheet('presets')}
            />
            {openSheet === 'presets' && (
                <OptionSheet
                    title={title}
                    options={listOptions()}
                    selectedValue={rule}
                    onSelect={(value) => (value === CUSTOM_OPTION ? setOpenSheet('custom') : onChange(value))}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'custom' && (
                <CustomRepeatSheet
                    rule={rule}
                    anchor={anchor}
                    onChange={onChange}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
