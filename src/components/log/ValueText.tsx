import { Fragment } from 'react';

import { Text } from '@/components/ui/Text';
import type { ValuePart } from '@/domain/log/Metric';

/** Large numbers with small units. */
export function ValueText({ parts, fontSize }: { parts: ValuePart[]; fontSize: number }) {
    return (
        <Text
            weight="semibold"
            style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
        >
            {parts.map(({ amount, unit }, index) => (
                <Fragment key={index}>
                    {index > 0 && ' '}
                    {amount}
                    {unit && (
                        <Text
                            variant="secondary"
                            tone="textMuted"
                            style={{ lineHeight: undefined }}
                        >
                            {` ${unit}`}
                        </Text>
                    )}
                </Fragment>
            ))}
        </Text>
    );
}
