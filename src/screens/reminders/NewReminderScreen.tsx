import type { StaticScreenProps } from '@react-navigation/native';

import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { buildReminderDraft } from '@/domain/reminders/reminderDrafts';
import { useToday } from '@/hooks/useClock';
import { type ReminderPrefill, reminderPrefillSchema } from '@/schemas/reminders/reminder';

export function NewReminderScreen({ route }: StaticScreenProps<ReminderPrefill | undefined>) {
    const today = useToday();
    return <ReminderEditor initialDraft={buildReminderDraft(reminderPrefillSchema.parse(route.params ?? {}), today)} />;
}
