import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/settings/CategoryChips';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { type ParsedLine, parseQuickAddLine } from '@/domain/calendar/parseQuickAddLine';
import {
    formatQuickAddRule,
    resolveQuickAddTiming,
    type TimingCorrection
} from '@/domain/calendar/resolveQuickAddTiming';
import { describeRule } from '@/domain/events/recurrence/describeRule';
import { buildRuleAnchor } from '@/domain/reminders/reminderRecurrence';
import type { QuickAddEntry } from '@/hooks/calendar/QuickAddTarget';
import { useEventQuickAdd } from '@/hooks/events/useEventQuickAdd';
import { useViewer } from '@/hooks/events/useViewer';
import { useReminderQuickAdd } from '@/hooks/reminders/useReminderQuickAdd';
import { useTaskQuickAdd } from '@/hooks/tasks/useTaskQuickAdd';
import { useAppServices } from '@/hooks/useAppServices';
import { type Day, titleSchema } from '@/schemas/fields';

import { CalendarChip } from './CalendarChip';
import { HighlightedLine } from './HighlightedLine';
import { TimingChips } from './TimingChips';

interface QuickAddFormProps {
    form: UseFormReturn<{ line: string }>;
    kind: 'event' | 'task' | 'reminder';
    defaultDay: Day;
    onClose: () => void;
}

export function QuickAddForm({ form, kind, defaultDay, onClose }: QuickAddFormProps) {
    const { t } = useTranslation();
    const { today, timeZone } = useViewer();
    const { isMonthFirst } = useAppServices().platform.localePreferences;
    const target = { event: useEventQuickAdd(), task: useTaskQuickAdd(), reminder: useReminderQuickAdd() }[kind];
    const line = useWatch({ control: form.control, name: 'line' });
    const [isPlainText, setIsPlainText] = useState(false);
    const [correction, setCorrection] = useState<TimingCorrection>({});
    const [calendarId, setCalendarId] = useState<string>();
    const [categoryIds, setCategoryIds] = useState<Partial<Record<typeof kind, string>>>({});

    // The first parse compiles the parser's patterns, which an empty line would add to opening the sheet.
    const parsed: ParsedLine =
        isPlainText || !line
            ? { title: line.trim(), timing: {}, spans: [] }
            : parseQuickAddLine(line, { today, isMonthFirst });
    const timing = resolveQuickAddTiming(parsed.timing, correction, defaultDay);
    const anchor = kind === 'event' ? { ...timing, timeZone } : buildRuleAnchor(timing.startDay);
    const repeatRule = parsed.repeat && formatQuickAddRule(parsed.repeat, anchor);
    const entry: QuickAddEntry = {
        // A task has no time or repeat, so a line that names one stays whole as its title.
        title: kind === 'task' && (!timing.allDay || repeatRule) ? line.trim() : parsed.title,
        startDay: timing.startDay,
        endDay: timing.endDay,
        ...(!timing.allDay && { startTime: timing.startTime, endTime: timing.endTime }),
        repeatRule,
        categoryId: categoryIds[kind],
        calendarId
    };

    const addEntry = form.handleSubmit(async () => {
        const message = titleSchema.safeParse(entry.title).error?.issues[0]?.message;
        if (message) {
            form.setError('line', { message });
        } else if (await target.addEntry(entry)) {
            onClose();
        }
    });

    function openEditor() {
        onClose();
        target.openEditor(entry);
    }

    return (
        <>
            <FormTextField
                autoFocus
                multiline
                control={form.control}
                name="line"
                label={t('calendar.quickAdd.input')}
                placeholder={t(`calendar.quickAdd.placeholders.${kind}`)}
                underlay={
                    <HighlightedLine
                        line={line}
                        spans={parsed.spans}
                    />
                }
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
                onSubmitEditing={() => void addEntry()}
            />
            <TimingChips
                kind={kind}
                timing={timing}
                onCorrect={(fields) => setCorrection({ ...correction, ...fields })}
                onKeepAsText={parsed.spans.length > 0 ? () => setIsPlainText(true) : undefined}
            >
                {repeatRule && kind !== 'task' && (
                    <Chip
                        isHighlighted
                        icon="repeat"
                        label={describeRule(repeatRule, anchor)}
                        onPress={openEditor}
                    />
                )}
                {kind === 'event' && (
                    <CalendarChip
                        calendarId={calendarId}
                        onChange={setCalendarId}
                    />
                )}
            </TimingChips>
            {kind !== 'reminder' && (
                <CategoryChips
                    kind={kind}
                    value={categoryIds[kind] ?? null}
                    onChange={(id) => setCategoryIds({ ...categoryIds, [kind]: id ?? undefined })}
                />
            )}
            <ButtonRow>
                <Button
                    variant="secondary"
                    label={t('calendar.quickAdd.moreOptions')}
                    onPress={openEditor}
                />
                <Button
                    label={t(`calendar.quickAdd.submit.${kind}`)}
                    isDisabled={form.formState.isSubmitting}
                    onPress={() => void addEntry()}
                />
            </ButtonRow>
        </>
    );
}
