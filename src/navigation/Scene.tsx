import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';

export const stackPresentation: NativeStackNavigationOptions['presentation'] = 'card';

/** The native navigators hide a covered screen or an inactive tab themselves. */
export function Scene({ children }: PropsWithChildren) {
    return children;
}
