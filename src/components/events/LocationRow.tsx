import { Platform } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { splitLinks } from '@/domain/events/splitLinks';
import { useOpenUrl } from '@/hooks/ui/useOpenUrl';

/** Opens the system's maps app. A browser has none. */
const MAP_SEARCH_URL = Platform.select({ ios: 'maps:?q=', android: 'geo:0,0?q=' });

/** Opens the link in `location`, such as that of a video call, or else searches the map for it. */
export function LocationRow({ location, color }: { location: string; color: string }) {
    const openUrl = useOpenUrl();
    const link = splitLinks(location).find((span) => span.url)?.url;
    const url = link ?? (MAP_SEARCH_URL && MAP_SEARCH_URL + encodeURIComponent(location));

    return (
        <ListRow
            icon={link ? 'link' : 'map-pin'}
            iconColor={color}
            title={location}
            onPress={url ? () => openUrl(url) : undefined}
        />
    );
}
