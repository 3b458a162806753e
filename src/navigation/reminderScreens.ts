import { EditReminderScreen } from '@/screens/reminders/EditReminderScreen';
import { NewReminderScreen } from '@/screens/reminders/NewReminderScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';

import { editorOptions } from './screenOptions';

export const reminderScreens = {
    Reminders: { screen: RemindersScreen, linking: 'reminders' },
    NewReminder: { screen: NewReminderScreen, linking: 'reminders/new', options: editorOptions },
    EditReminder: { screen: EditReminderScreen, linking: 'reminders/:id', options: editorOptions }
};
