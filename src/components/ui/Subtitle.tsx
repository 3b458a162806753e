import { Text } from './Text';

/** The muted line below the title of a row. It renders nothing without `text`. */
export function Subtitle({ text }: { text: string | undefined }) {
    if (!text) {
        return null;
    }
    return (
        <Text
            variant="secondary"
            tone="textMuted"
        >
            {text}
        </Text>
    );
}
