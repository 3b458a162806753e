import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { WeekdayToggles } from '@/components/ui/WeekdayToggles';
import { addDays } from '@/domain/dates/days';
import { describeMonthlyMode, describeRule } from '@/domain/events/recurrence/describeRule';
import {
    buildPattern,
    formatPattern,
    frequencies,
    listMonthlyModes,
    parsePattern,
    type RepeatPattern,
    type RuleAnchor
} from '@/domain/events/recurrence/repeatPattern';

const MAX_INTERVAL = 99;
const MAX_COUNT = 999;
const DEFAULT_COUNT = 10;
const DEFAULT_LENGTH_DAYS = 90;

const endKinds = ['never', 'lastDay', 'count'] as const;

interface CustomRepeatSheetProps {
    rule: string | null;
    anchor: RuleAnchor;
    onChange: (rule: string) => void;
    onClose: () => void;
}

export function CustomRepeatSheet({ rule, anchor, onChange, onClose }: CustomRepeatSheetProps) {
    const { t } = useTranslation();
    const { startDay } = anchor;
    const [pattern, setPattern] = useState(() => (rule && parsePattern(rule, anchor)) || buildPattern(startDay));
    const { frequency, interval, weekdays, monthlyMode, lastDay, count } = pattern;
    const updatePattern = (fields: Partial<RepeatPattern>) => setPattern({ ...pattern, ...fields });
    const endsTooEarly = lastDay !== null && lastDay < startDay;

    function selectEndKind(kind: (typeof endKinds)[number]) {
        updatePattern({
            lastDay: kind === 'lastDay' ? addDays(startDay, DEFAULT_LENGTH_DAYS) : null,
            count: kind === 'count' ? DEFAULT_COUNT : null
        });
    }

    function applyPattern() {
        onClose();
        onChange(formatPattern(pattern, anchor));
    }

    return (
        <Sheet
            title={t('events.repeat.custom')}
            onClose={onClose}
        >
            <SegmentedControl
                label={t('events.repeat.frequency')}
                options={frequencies.map((value) => ({ value, label: t(`events.repeat.frequencies.${value}`) }))}
                value={frequency}
                onChange={(value) => updatePattern({ frequency: value })}
            />
            <RowCard>
                <ListRow title={t(`events.repeat.every.${frequency}`, { count: interval })}>
                    <Stepper
                        label={t('events.repeat.interval')}
                        value={interval}
                        minimum={1}
                        maximum={MAX_INTERVAL}
                        onChange={(value) => updatePattern({ interval: value })}
                    />
                </ListRow>
            </RowCard>
            {frequency === 'weekly' && (
                <WeekdayToggles
                    label={t('events.repeat.days')}
                    value={weekdays}
                    onChange={(selection) => selection.length > 0 && updatePattern({ weekdays: selection.sort() })}
                />
            )}
            {frequency === 'monthly' && (
                <ChipRow label={t('events.repeat.days')}>
                    {listMonthlyModes(startDay).map((mode) => (
                        <Chip
                            key={mode}
                            label={upperFirst(describeMonthlyMode(mode, startDay))}
                            isSelected={mode === monthlyMode}
                            onPress={() => updatePattern({ monthlyMode: mode })}
                        />
                    ))}
                </ChipRow>
            )}
            <SegmentedControl
                label={t('events.repeat.end')}
                options={endKinds.map((value) => ({ value, label: t(`events.repeat.endKinds.${value}`) }))}
                value={endKinds.find((kind) => kind !== 'never' && pattern[kind]) ?? 'never'}
                onChange={selectEndKind}
            />
            {lastDay && (
                <RowCard>
                    <ListRow title={t('events.repeat.lastDay')}>
                        <DateField
                            label={t('events.repeat.lastDay')}
                            value={lastDay}
                            isInvalid={endsTooEarly}
                            onChange={(value) => updatePattern({ lastDay: value })}
                        />
                    </ListRow>
                </RowCard>
            )}
            {count !== null && (
                <RowCard>
                    <ListRow title={t('events.repeat.count')}>
                        <Stepper
                            label={t('events.repeat.count')}
                            value={count}
                            minimum={1}
                            maximum={MAX_COUNT}
                            onChange={(value) => updatePattern({ count: value })}
                        />
                    </ListRow>
                </RowCard>
            )}
            {endsTooEarly ? (
                <FieldError message={t('validation.endBeforeStart')} />
            ) : (
                <Notice
                    icon="repeat"
                    text={describeRule(formatPattern(pattern, anchor), anchor)}
                />
            )}
            <Button
                label={t('common.done')}
                isDisabled={endsTooEarly}
                onPress={applyPattern}
            />
        </Sheet>
    );
}
