import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator, useDrawerStatus } from '@react-navigation/drawer';
import { useState } from 'react';

import { DrawerPanel } from '@/components/app/DrawerPanel';
import { InertView } from '@/components/ui/overlays/InertView';
import { useLayout } from '@/hooks/ui/useLayout';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { LogScreen } from '@/screens/log/LogScreen';
import { NotesScreen } from '@/screens/notes/NotesScreen';
import { SchoolScreen } from '@/screens/school/SchoolScreen';
import { TasksScreen } from '@/screens/tasks/TasksScreen';

import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
    screenOptions: { headerShown: false },
    screenLayout: ({ children }) => <Scene>{children}</Scene>,
    tabBar: (props) => <TabBar {...props} />,
    screens: {
        Calendar: { screen: CalendarScreen, linking: '' },
        Tasks: { screen: TasksScreen, linking: 'tasks' },
        Log: { screen: LogScreen, linking: 'log' },
        Notes: { screen: NotesScreen, linking: 'notes' },
        School: { screen: SchoolScreen, linking: 'school' }
    }
}).with(function ResponsiveTabs({ Navigator }) {
    return <Navigator screenOptions={{ tabBarPosition: useLayout().isWide ? 'left' : 'bottom' }} />;
});

/** Mounts when the drawer first opens, which keeps it out of start-up. */
function DrawerContent() {
    const isOpen = useDrawerStatus() === 'open';
    const [hasOpened, setHasOpened] = useState(isOpen);
    if (isOpen && !hasOpened) {
        setHasOpened(true);
    }
    return <InertView isInert={!isOpen}>{hasOpened && <DrawerPanel />}</InertView>;
}

export const HomeDrawer = createDrawerNavigator({
    screenOptions: {
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 276, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
        // A swipe from the edge belongs to the calendar's pager; a swipe still closes the drawer.
        swipeEdgeWidth: 0
    },
    // A link in the drawer opens a screen above it, and going back must not land on the open drawer.
    screenListeners: ({ navigation }) => ({ blur: () => navigation.closeDrawer() }),
    drawerContent: () => <DrawerContent />,
    screens: { Tabs }
});
