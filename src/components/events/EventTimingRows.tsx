import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { ListRow } from '@/components/ui/ListRow';
import { RowError } from '@/components/ui/RowError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeField } from '@/components/ui/TimeField';
import { moveTiming } from '@/domain/events/eventFields';
import type { LocalTiming } from '@/schemas/events/eventFields';

interface EventTimingRowsProps {
    timing: LocalTiming;
    endError: string | undefined;
    onChange: (timing: Partial<LocalTiming>) => void;
}

/** Changing the start moves the end with it. */
export function EventTimingRows({ timing, endError, onChange }: EventTimingRowsProps) {
    const { t } = useTranslation();
    const { allDay, startDay, startTime, endDay, endTime } = timing;
    const isEndInvalid = endError !== undefined;
    return (
        <>
            <SwitchRow
                icon="sun"
                title={t('events.fields.allDay')}
                value={allDay}
                onChange={(value) => onChange({ allDay: value })}
            />
            <ListRow
                icon="clock"
                title={t('events.fields.starts')}
            >
                <DateField
                    label={t('events.fields.startDay')}
                    value={startDay}
                    onChange={(day) => onChange(moveTiming(timing, { day, time: startTime }))}
                />
                {!allDay && (
                    <TimeField
                        label={t('events.fields.startTime')}
                        value={startTime}
                        onChange={(time) => onChange(moveTiming(timing, { day: startDay, time }))}
                    />
                )}
            </ListRow>
            <ListRow
                icon="flag"
                title={t('events.fields.ends')}
            >
                <DateField
                    label={t('events.fields.endDay')}
                    value={endDay}
                    isInvalid={isEndInvalid}
                    onChange={(day) => onChange({ endDay: day })}
                />
                {!allDay && (
                    <TimeField
                        label={t('events.fields.endTime')}
                        value={endTime}
                        isInvalid={isEndInvalid}
                        onChange={(time) => onChange({ endTime: time })}
                    />
                )}
            </ListRow>
            <RowError message={endError} />
        </>
    );
}
