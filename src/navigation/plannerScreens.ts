import { DayScreen } from '@/screens/calendar/DayScreen';
import { EditEventScreen } from '@/screens/events/EditEventScreen';
import { EventScreen } from '@/screens/events/EventScreen';
import { ImportEventsScreen } from '@/screens/events/ImportEventsScreen';
import { NewEventScreen } from '@/screens/events/NewEventScreen';
import { CalendarsScreen } from '@/screens/externalCalendars/CalendarsScreen';
import { EditExternalEventScreen } from '@/screens/externalCalendars/EditExternalEventScreen';
import { ExternalEventScreen } from '@/screens/externalCalendars/ExternalEventScreen';
import { CategoriesScreen } from '@/screens/settings/CategoriesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { EditTaskScreen } from '@/screens/tasks/EditTaskScreen';
import { NewTaskScreen } from '@/screens/tasks/NewTaskScreen';

import { editorOptions } from './screenOptions';

export const plannerScreens = {
    Day: { screen: DayScreen, linking: 'day/:day' },
    Event: { screen: EventScreen, linking: 'events/:id' },
    NewEvent: { screen: NewEventScreen, linking: 'events/new', options: editorOptions },
    EditEvent: { screen: EditEventScreen, linking: 'events/:id/edit', options: editorOptions },
    ImportEvents: { screen: ImportEventsScreen, linking: 'settings/import-events' },
    ExternalEvent: { screen: ExternalEventScreen, linking: 'external-event' },
    EditExternalEvent: { screen: EditExternalEventScreen, linking: 'external-event/edit', options: editorOptions },
    Calendars: { screen: CalendarsScreen, linking: 'settings/calendars' },
    NewTask: { screen: NewTaskScreen, linking: 'tasks/new', options: editorOptions },
    EditTask: { screen: EditTaskScreen, linking: 'tasks/:id', options: editorOptions },
    Settings: { screen: SettingsScreen, linking: 'settings' },
    Categories: { screen: CategoriesScreen, linking: 'settings/categories' }
};
