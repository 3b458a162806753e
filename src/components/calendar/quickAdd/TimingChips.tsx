import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipFace } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { TimeField } from '@/components/ui/TimeField';
import type { TimingCorrection } from '@/domain/calendar/resolveQuickAddTiming';
import { formatDate, formatShortDay } from '@/domain/dates/dateLabels';
import { useTimeFormatter } from '@/hooks/settings/useTimeFormatter';
import { useToday } from '@/hooks/useClock';
import type { LocalTiming } from '@/schemas/events/eventFields';

interface TimingChipsProps {
    kind: 'event' | 'task' | 'reminder';
    timing: LocalTiming;
    onCorrect: (correction: TimingCorrection) => void;
    /** Set while part of the line is read as a date or time. */
    onKeepAsText: (() => void) | undefined;
    /** Further chips. */
    children: ReactNode;
}

/** Shows what Quick add understood. Each chip opens a picker that corrects it. */
export function TimingChips({ kind, timing, onCorrect, onKeepAsText, children }: TimingChipsProps) {
    const { t } = useTranslation();
    const today = useToday();
    const formatTime = useTimeFormatter();
    const { allDay, startDay, startTime, endDay, endTime } = timing;
    const hasEnd = kind === 'event';
    const dayLabel =
        hasEnd && endDay !== startDay
            ? t('dates.range', { start: formatDate(startDay, today), end: formatDate(endDay, today) })
            : formatShortDay(startDay, today);
    const timeLabel = hasEnd
        ? t('dates.range', { start: formatTime(startTime), end: formatTime(endTime) })
        : formatTime(startTime);
    return (
        <ChipRow label={t('calendar.quickAdd.when')}>
            <DateField
                label={t('calendar.quickAdd.date')}
                value={startDay}
                onChange={(day) => onCorrect({ day })}
            >
                <ChipFace
                    isHighlighted
                    icon="calendar"
                    label={dayLabel}
                />
            </DateField>
            {kind !== 'task' && (
                <TimeField
                    label={t('calendar.quickAdd.time')}
                    value={startTime}
                    onChange={(time) => onCorrect({ time })}
                >
                    <ChipFace
                        isHighlighted={!allDay}
                        icon="clock"
                        label={allDay ? t('calendar.allDay') : timeLabel}
                    />
                </TimeField>
            )}
            {children}
            {onKeepAsText && (
                <Chip
                    icon="type"
                    label={t('calendar.quickAdd.keepAsText')}
                    onPress={onKeepAsText}
                />
            )}
            {kind !== 'task' && !allDay && !onKeepAsText && (
                <Chip
                    icon="sun"
                    label={t('calendar.allDay')}
                    onPress={() => onCorrect({ time: null })}
                />
            )}
        </ChipRow>
    );
}
