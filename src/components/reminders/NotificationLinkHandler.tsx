import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { useAppServices } from '@/hooks/useAppServices';

/** Opens the item of a tapped notification. */
export function NotificationLinkHandler() {
    const { notifier } = useAppServices().platform;
    const container = use(NavigationContainerRefContext);
    const openPath = useEffectEvent(useLinkTo());
    // The tap that launched the app is reported on subscribing, which must wait until the navigator has mounted.
    const [isReady, setIsReady] = useState(() => container?.isReady() ?? false);

    useEffect(() => container?.addListener('ready', () => setIsReady(true)), [container]);
    useEffect(() => (isReady ? notifier.subscribeToTaps((path) => openPath(path)) : undefined), [isReady, notifier]);
    return null;
}
