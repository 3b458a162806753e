import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import compact from 'lodash/compact';
import { memo } from 'react';

import {
    buildLinePath,
    type ChartLayout,
    type ChartPoint,
    MAX_DOTTED_SAMPLE_COUNT,
    smoothLine
} from '@/domain/log/chartLayout';
import { getSeriesColor } from '@/domain/log/logColors';
import { useTheme } from '@/hooks/ui/useTheme';

interface ChartCanvasProps {
    layout: ChartLayout;
    color: string;
    selectedIndex: number | null;
}

/** Above this many samples, the line fades and a moving average shows the trend. */
const MAX_PLAIN_SAMPLE_COUNT = 90;
const SMOOTHING_RADIUS = 7;

const strokeProps = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round' } as const;

/** Memoized, so that dragging the selection does not rebuild the paths. */
const Series = memo(function Series({ points, color }: { points: ChartPoint[]; color: string }) {
    const isDense = points.length > MAX_PLAIN_SAMPLE_COUNT;
    return (
        <Group color={color}>
            {isDense && (
                <Path
                    {...strokeProps}
                    path={buildLinePath(points)}
                    strokeWidth={1}
                    opacity={0.3}
                />
            )}
            <Path
                {...strokeProps}
                path={buildLinePath(isDense ? smoothLine(points, SMOOTHING_RADIUS) : points)}
                strokeWidth={2}
            />
            {points.length <= MAX_DOTTED_SAMPLE_COUNT &&
                points.map((point, index) => (
                    <Circle
                        key={index}
                        c={point}
                        r={3.5}
                    />
                ))}
        </Group>
    );
});

export function ChartCanvas({ layout: { width, height, ticks, lines }, color, selectedIndex }: ChartCanvasProps) {
    const { colors } = useTheme();
    const selectedPoints = compact(lines.map((points) => selectedIndex !== null && points[selectedIndex]));
    const selectedX = selectedPoints[0]?.x;

    return (
        <Canvas style={{ width, height }}>
            {ticks.map(({ y }) => (
                <Line
                    key={y}
                    p1={{ x: 0, y }}
                    p2={{ x: width, y }}
                    color={colors.border}
                    strokeWidth={1}
                />
            ))}
            {selectedX !== undefined && (
                <Line
                    p1={{ x: selectedX, y: 0 }}
                    p2={{ x: selectedX, y: height }}
                    color={colors.borderStrong}
                    strokeWidth={1}
                />
            )}
            {lines.map((points, seriesIndex) => (
                <Series
                    key={seriesIndex}
                    points={points}
                    color={getSeriesColor(color, seriesIndex)}
                />
            ))}
            {selectedPoints.map((point, seriesIndex) => (
                <Group key={seriesIndex}>
                    <Circle
                        c={point}
                        r={6}
                        color={getSeriesColor(color, seriesIndex)}
                    />
                    <Circle
                        c={point}
                        r={3}
                        color={colors.surface}
                    />
                </Group>
            ))}
        </Canvas>
    );
}
