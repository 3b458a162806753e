import { useTranslation } from 'react-i18next';

import { RepeatRow } from '@/components/events/RepeatRow';
import { RowCard } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { ListRow } from '@/components/ui/ListRow';
import { RowError } from '@/components/ui/RowError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeField } from '@/components/ui/TimeField';
import { suggestStartTime } from '@/domain/events/eventFields';
import { changeDueDate, changeStartDate } from '@/domain/reminders/reminderDrafts';
import { buildRuleAnchor } from '@/domain/reminders/reminderRecurrence';
import { useAppServices } from '@/hooks/useAppServices';
import type { Day } from '@/schemas/fields';
import type { ReminderDraft } from '@/schemas/reminders/reminder';

interface ReminderTimingRowsProps {
    draft: ReminderDraft;
    /** The day to which the repeat rule is relative, when that is not the due date. */
    anchorDate?: Day | null;
    dueDateError: string | undefined;
    onChange: (fields: Partial<ReminderDraft>) => void;
}

export function ReminderTimingRows({ draft, anchorDate, dueDateError, onChange }: ReminderTimingRowsProps) {
    const { startDate, dueDate, time, repeatRule } = draft;
    const { t } = useTranslation();
    const { clockStore } = useAppServices();
    if (dueDate === null) {
        return (
            <RowCard>
                <ListRow
                    icon="flag"
                    title={t('reminders.fields.addDueDate')}
                    onPress={() => onChange(changeDueDate(draft, startDate ?? clockStore.getState().today))}
                />
            </RowCard>
        );
    }
    return (
        <>
            <RowCard>
                <ListRow
                    icon="eye"
                    title={t('reminders.fields.startDate')}
                    subtitle={t('reminders.fields.startHint')}
                >
                    <DateField
                        isRelative
                        label={t('reminders.fields.startDate')}
                        value={startDate ?? dueDate}
                        onChange={(day) => onChange(changeStartDate(draft, day))}
                    />
                </ListRow>
                <ListRow
                    icon="flag"
                    title={t('reminders.fields.dueDate')}
                >
                    <DateField
                        isRelative
                        label={t('reminders.fields.dueDate')}
                        value={dueDate}
                        isInvalid={dueDateError !== undefined}
                        onChange={(day) => onChange(changeDueDate(draft, day))}
                    />
                </ListRow>
                <RowError message={dueDateError} />
            </RowCard>
            <RowCard>
                <SwitchRow
                    icon="bell"
                    title={t('reminders.fields.hasTime')}
                    value={time !== null}
                    onChange={(hasTime) =>
                        onChange({ time: hasTime ? suggestStartTime(dueDate, clockStore.getState()) : null })
                    }
                />
                {time !== null && (
                    <ListRow
                        icon="clock"
                        title={t('reminders.fields.time')}
                    >
                        <TimeField
                            label={t('reminders.fields.time')}
                            value={time}
                            onChange={(value) => onChange({ time: value })}
                        />
                    </ListRow>
                )}
                <RepeatRow
                    rule={repeatRule}
                    anchor={buildRuleAnchor(dueDate)}
                    ruleAnchor={buildRuleAnchor(anchorDate ?? dueDate)}
                    onChange={(rule) => onChange({ repeatRule: rule })}
                />
            </RowCard>
        </>
    );
}
