import type { IconName } from './Icon';
import { ListRow } from './ListRow';

/** A row of a `RowCard` that extends the list above it, such as "Add a paper" or "Show more". */
export function ActionRow({ icon = 'plus', label, onPress }: { icon?: IconName; label: string; onPress: () => void }) {
    return (
        <ListRow
            icon={icon}
            tone="accentText"
            title={label}
            hasChevron={false}
            onPress={onPress}
        />
    );
}
