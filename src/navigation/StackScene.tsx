import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';

export const stackPresentation: NativeStackNavigationOptions['presentation'] = 'card';

/** The native stack hides a covered screen itself. */
export function StackScene({ children }: PropsWithChildren) {
    return children;
}
