import { Fragment } from 'react';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { TextSpan } from '@/domain/calendar/parseQuickAddLine';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

/** An invisible copy of `line` that lies under its input and paints a background behind `spans`. */
export function HighlightedLine({ line, spans }: { line: string; spans: TextSpan[] }) {
    const styles = useStyles();
    return (
        <Text
            aria-hidden
            color="transparent"
            style={styles.line}
        >
            {spans.map(({ start, end }, index) => (
                <Fragment key={start}>
                    {line.slice(spans[index - 1]?.end, start)}
                    <Text
                        color="transparent"
                        style={styles.highlight}
                    >
                        {line.slice(start, end)}
                    </Text>
                </Fragment>
            ))}
            {line.slice(spans.at(-1)?.end)}
        </Text>
    );
}

const useStyles = createThemedStyles((colors) => ({
    line: { position: 'absolute', inset: 0, padding: spacing.card, pointerEvents: 'none' },
    highlight: { borderRadius: 4, backgroundColor: `${colors.accent}33` }
}));
