import { ConnectionsScreen } from '@/screens/sharing/ConnectionsScreen';
import { SharedEventScreen } from '@/screens/sharing/SharedEventScreen';
import { AccountScreen } from '@/screens/sync/AccountScreen';
import { SignInScreen } from '@/screens/sync/SignInScreen';

import { editorOptions } from './screenOptions';

export const accountScreens = {
    SignIn: { screen: SignInScreen, linking: 'sign-in', options: editorOptions },
    Account: { screen: AccountScreen, linking: 'settings/account' },
    Connections: { screen: ConnectionsScreen, linking: 'connections' },
    SharedEvent: { screen: SharedEventScreen, linking: 'shared-events/:id' }
};
