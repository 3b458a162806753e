import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatRelativeDay } from '@/domain/dates/dateLabels';
import { describeLogEntry, formatEntryValue } from '@/domain/log/logTypeRules';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import { useToday } from '@/hooks/useClock';
import { joinDetails } from '@/lib/joinDetails';
import type { LogEntry } from '@/schemas/log/logEntry';

export function HistoryRow({ entry, onPress }: { entry: LogEntry; onPress: () => void }) {
    const today = useToday();
    const units = useDisplayUnits();
    return (
        <ListRow
            title={formatRelativeDay(entry.day, today)}
            subtitle={joinDetails(describeLogEntry(entry, units), entry.note)}
            onPress={onPress}
        >
            <Text weight="medium">{formatEntryValue(entry, units)}</Text>
        </ListRow>
    );
}
