import { Canvas, Circle, Group, Picture, Skia } from '@shopify/react-native-skia';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { groupStrokes } from '@/domain/ink/groupStrokes';
import { ERASER_RADIUS } from '@/domain/ink/strokeEdits';
import { useInkInput } from '@/hooks/ink/useInkInput';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import { useTheme } from '@/hooks/ui/useTheme';
import { PAGE_HEIGHT, PAGE_WIDTH, type Stroke } from '@/schemas/ink/inkDocument';
import type { InkTool } from '@/schemas/ink/inkPreferences';
import type { InkEditor } from '@/services/ink/InkEditor';
import { getBatchPicture, recordStrokes } from '@/services/ink/inkRendering';

import { InkInputLayer } from './InkInputLayer';

const RULED_LINE_COUNT = 21;

interface StrokeLayerProps {
    batches: Stroke[][];
    /** The size of a page unit in the view. */
    scale: number;
}

function StrokeLayer({ batches, scale, children }: StrokeLayerProps & { children?: ReactNode }) {
    const { colors } = useTheme();
    return (
        <Canvas style={StyleSheet.absoluteFill}>
            <Group transform={[{ scale }]}>
                {batches.map((batch, index) => (
                    <Picture
                        key={index}
                        picture={getBatchPicture(Skia, batch, colors.text)}
                    />
                ))}
                {children}
            </Group>
        </Canvas>
    );
}

const StaticStrokeLayer = memo<StrokeLayerProps>(
    StrokeLayer,
    (previous, next) => previous.scale === next.scale && shallow(previous.batches, next.batches)
);

/** The only layer that is redrawn while the pointer moves: the newest batch, the live stroke and the eraser. */
function DrawingLayer({ editor, tool, batches, scale }: StrokeLayerProps & { editor: InkEditor; tool: InkTool }) {
    const { text: defaultColor, textMuted: eraserColor } = useTheme().colors;
    const input = useInkInput(editor, tool, scale);
    const { liveStroke, activePoint } = input;
    const livePicture = useDerivedValue(() => {
        const stroke = liveStroke.get();
        return recordStrokes(Skia, stroke ? [stroke] : [], defaultColor);
    });
    const eraserX = useDerivedValue(() => activePoint.get()?.x ?? -PAGE_WIDTH);
    const eraserY = useDerivedValue(() => activePoint.get()?.y ?? 0);
    return (
        <>
            <StrokeLayer
                batches={batches}
                scale={scale}
            >
                <Picture picture={livePicture} />
                {tool === 'eraser' && (
                    <Circle
                        cx={eraserX}
                        cy={eraserY}
                        r={ERASER_RADIUS}
                        color={eraserColor}
                        opacity={0.3}
                    />
                )}
            </StrokeLayer>
            <InkInputLayer input={input} />
        </>
    );
}

/** The paper and its strokes, as wide as the parent. It is read-only without a `tool`. */
export function InkPage({ editor, tool }: { editor: InkEditor; tool?: InkTool }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { size, onLayout } = useMeasuredSize();
    const { paper, strokes } = useStore(editor.store, (state) => state.document);
    const batches = useMemo(() => groupStrokes(strokes), [strokes]);
    const scale = size && size.width / PAGE_WIDTH;
    return (
        <View
            accessible
            role="img"
            aria-label={t('ink.page', { count: strokes.length })}
            onLayout={onLayout}
            style={styles.page}
        >
            {paper === 'ruled' &&
                Array.from({ length: RULED_LINE_COUNT }, (_, index) => (
                    <View
                        key={index}
                        style={styles.line}
                    />
                ))}
            {scale !== null && (
                <StaticStrokeLayer
                    batches={tool ? batches.slice(0, -1) : batches}
                    scale={scale}
                />
            )}
            {scale !== null && tool && (
                <DrawingLayer
                    editor={editor}
                    tool={tool}
                    batches={batches.slice(-1)}
                    scale={scale}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    page: {
        width: '100%',
        aspectRatio: PAGE_WIDTH / PAGE_HEIGHT,
        justifyContent: 'space-evenly',
        backgroundColor: colors.surface
    },
    line: { height: 1, backgroundColor: colors.border }
}));
