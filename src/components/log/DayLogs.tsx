import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatEntryValue } from '@/domain/log/logTypeRules';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import { useLogColor } from '@/hooks/log/useLogColor';
import type { Day } from '@/schemas/fields';
import type { LogEntry } from '@/schemas/log/logEntry';

import { QuickAddLog } from './QuickAddLog';
import { LogEntrySheet } from './form/LogEntrySheet';
import { logTypeIcons } from './logTypeIcons';
import { PhotoStrip } from './photos/PhotoStrip';

/** The log section of the Day page: a chip per entry, then the photos. */
export function DayLogs({ day, entries }: { day: Day; entries: LogEntry[] }) {
    const { t } = useTranslation();
    const [editedEntry, setEditedEntry] = useState<LogEntry | null>(null);
    const [isAdding, setIsAdding] = useState(false);

    return (
        <>
            <ChipRow label={t('log.title')}>
                {entries
                    .filter(({ type }) => type !== 'photo')
                    .map((entry) => (
                        <EntryChip
                            key={entry.id}
                            entry={entry}
                            onPress={() => setEditedEntry(entry)}
                        />
                    ))}
                <Chip
                    icon="plus"
                    label={t('log.add')}
                    onPress={() => setIsAdding(true)}
                />
            </ChipRow>
            <PhotoStrip photos={entries.filter((entry) => entry.type === 'photo')} />
            {editedEntry && (
                <LogEntrySheet
                    request={editedEntry}
                    onClose={() => setEditedEntry(null)}
                />
            )}
            {isAdding && (
                <Sheet
                    title={t('log.add')}
                    onClose={() => setIsAdding(false)}
                >
                    <QuickAddLog
                        day={day}
                        onClose={() => setIsAdding(false)}
                    />
                </Sheet>
            )}
        </>
    );
}

function EntryChip({ entry, onPress }: { entry: LogEntry; onPress: () => void }) {
    const { t } = useTranslation();
    const value = formatEntryValue(entry, useDisplayUnits());
    return (
        <Chip
            icon={logTypeIcons[entry.type]}
            color={useLogColor(entry.type)}
            label={value}
            accessibilityLabel={`${t(`log.types.${entry.type}`)}, ${value}`}
            onPress={onPress}
        />
    );
}
