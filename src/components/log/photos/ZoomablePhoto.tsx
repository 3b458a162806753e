import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/layout';
import type { LogEntryOf } from '@/schemas/log/logEntry';

import { PhotoImage } from './PhotoImage';

/** A photo that a pinch magnifies around the fingers until they lift. */
export function ZoomablePhoto({ photo: { photoKey, note } }: { photo: LogEntryOf<'photo'> }) {
    const { t } = useTranslation();
    const scale = useSharedValue(1);
    const origin = useSharedValue([0, 0, 0]);

    const pinch = Gesture.Pinch()
        .onStart(({ focalX, focalY }) => origin.set([focalX, focalY, 0]))
        .onUpdate((event) => scale.set(Math.max(1, event.scale)))
        .onFinalize(() => scale.set(withTiming(1, { duration: ANIMATION_DURATION_MS })));

    const zoomStyle = useAnimatedStyle(() => ({ transformOrigin: origin.get(), transform: [{ scale: scale.get() }] }));

    return (
        <GestureDetector
            gesture={pinch}
            touchAction="pan-x"
        >
            <View
                accessible
                role="img"
                aria-label={note || t('log.photos.photo')}
                tabIndex={0}
                collapsable={false}
                style={styles.frame}
            >
                <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                    <PhotoImage
                        photoKey={photoKey}
                        fit="contain"
                    />
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' }
});
