import { IconButton } from './IconButton';

/** The delete control in the header of an editor. */
export function DeleteButton({ label, onPress }: { label: string; onPress: () => void }) {
    return (
        <IconButton
            icon="trash-2"
            tone="danger"
            label={label}
            onPress={onPress}
        />
    );
}
