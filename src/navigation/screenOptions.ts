import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Editors rise from the bottom but are not native modals, which would cover the app's sheets and toasts on iOS. */
export const editorOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 250 };
