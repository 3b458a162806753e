import Svg, { Path } from 'react-native-svg';

import { buildLinePath } from '@/domain/log/chartLayout';

const SIZE = { width: 140, height: 28 };
const INSET = 2;

/** The shape of a trend, without axes. Fewer than two values leave the space empty. */
export function Sparkline({ values, color }: { values: number[]; color: string }) {
    const maximum = Math.max(...values);
    const spread = maximum - Math.min(...values);
    const points = values.map((value, index) => ({
        x: INSET + (index * (SIZE.width - 2 * INSET)) / (values.length - 1),
        y: INSET + (spread === 0 ? 0.5 : (maximum - value) / spread) * (SIZE.height - 2 * INSET)
    }));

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
                    d={buildLinePath(points)}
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
