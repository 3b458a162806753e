import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { useAppServices } from '@/hooks/useAppServices';
import { DESKTOP_AUTH_RETURN_URL } from '@/platform/desktop/openSystemAuthBrowser';

/** Opens the item of a tapped notification, and of a link that the desktop shell receives. */
export function IncomingLinkHandler() {
    const { notifier, desktopBridge } = useAppServices().platform;
    const container = use(NavigationContainerRefContext);
    const openPath = useEffectEvent(useLinkTo());
    // The tap that launched the app is reported on subscribing, which must wait until the navigator has mounted.
    const [isReady, setIsReady] = useState(() => container?.isReady() ?? false);

    useEffect(() => container?.addListener('ready', () => setIsReady(true)), [container]);
    useEffect(() => (isReady ? notifier.subscribeToTaps((path) => openPath(path)) : undefined), [isReady, notifier]);
    useEffect(
        () =>
            desktopBridge?.subscribeToLinks((url) => {
                if (!url.startsWith(DESKTOP_AUTH_RETURN_URL)) {
                    openPath(url.replace('fernday://', '/'));
                }
            }),
        [desktopBridge]
    );
    return null;
}
