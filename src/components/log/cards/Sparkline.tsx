import Svg, { Path } from 'react-native-svg';

import { buildSparklinePath } from '@/domain/log/sparkline';

const SIZE = { width: 140, height: 28 };

/** The shape of a trend, without axes. Fewer than two values leave the space empty. */
export function Sparkline({ values, color }: { values: number[]; color: string }) {
    return (
        <Svg
            aria-hidden
            width="100%"
            height={SIZE.height}
            viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
            preserveAspectRatio="none"
        >
            {values.length > 1 && (
                <Path
                    d={buildSparklinePath(values, SIZE)}
                    fill="none"
                    stroke={color}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                    vectorEffect="non-scaling-stroke"
                />
            )}
        </Svg>
    );
}
