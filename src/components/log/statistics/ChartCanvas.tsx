import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import compact from 'lodash/compact';

import { buildLinePath, type ChartLayout, MAX_DOTTED_SAMPLE_COUNT } from '@/domain/log/chartLayout';
import { getSeriesColor } from '@/domain/log/logColors';
import { useTheme } from '@/hooks/ui/useTheme';

interface ChartCanvasProps {
    layout: ChartLayout;
    color: string;
    selectedIndex: number | null;
}

/** Above this many samples, a thinner line keeps neighbouring peaks apart. */
const MAX_BOLD_SAMPLE_COUNT = 90;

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
                <Group
                    key={seriesIndex}
                    color={getSeriesColor(color, seriesIndex)}
                >
                    <Path
                        path={buildLinePath(points)}
                        style="stroke"
                        strokeWidth={points.length > MAX_BOLD_SAMPLE_COUNT ? 1 : 2}
                        strokeCap="round"
                        strokeJoin="round"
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
