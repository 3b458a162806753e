import { Linking } from 'react-native';

import { useRunAction } from './useRunAction';

/** Returns a function that opens a URL in the app that handles it, and shows an error if there is none. */
export function useOpenUrl(): (url: string) => void {
    const runAction = useRunAction();
    return (url) => runAction('Opening a link', () => Linking.openURL(url));
}
