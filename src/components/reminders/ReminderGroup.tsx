import { StyleSheet, View } from 'react-native';

import { DueItemRow } from '@/components/tasks/DueItemRow';
import { RowCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/layout';
import { useReminderItemBuilder } from '@/hooks/reminders/useReminderItemBuilder';
import type { Reminder } from '@/schemas/reminders/reminder';

/** A titled card of reminders, or nothing when there are none. */
export function ReminderGroup({ title, reminders }: { title: string; reminders: Reminder[] }) {
    const buildItem = useReminderItemBuilder();
    if (reminders.length === 0) {
        return null;
    }
    return (
        <View
            role="group"
            aria-label={title}
            style={styles.group}
        >
            <SectionTitle title={title} />
            <RowCard>
                {reminders.map((reminder) => (
                    <DueItemRow
                        key={reminder.systemId}
                        item={buildItem(reminder)}
                    />
                ))}
            </RowCard>
        </View>
    );
}

const styles = StyleSheet.create({ group: { gap: spacing.gap } });
