import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, PropsWithChildren } from 'react';

/** Beneath a card, the navigator sets `display: none`, after which going back lays the whole screen out again. */
export const stackPresentation: NativeStackNavigationOptions['presentation'] = 'transparentModal';

/** Hides a covered screen or an inactive tab from view, focus and screen readers, and keeps its layout. */
export function Scene({ children }: PropsWithChildren) {
    return <div style={{ ...sceneStyle, contentVisibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</div>;
}

const sceneStyle: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', contain: 'strict' };
