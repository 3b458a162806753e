import { editorOptions } from './screenOptions';

import { AccountScreen } from '@/screens/sync/AccountScreen';
import { SignInScreen } from '@/screens/sync/SignInScreen';

export const accountScreens = {
    SignIn: { screen: SignInScreen, linking: 'sign-in', options: editorOptions },
    Account: { screen: AccountScreen, linking: 'settings/account' }
};
