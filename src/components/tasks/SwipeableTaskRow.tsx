import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ANIMATION_DURATION_MS, spacing } from '@/constants/layout';
import { formatRelativeDay } from '@/domain/dates/dateLabels';
import { getPostponedDay } from '@/domain/tasks/getPostponedDay';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useHaptics } from '@/hooks/ui/useHaptics';
import { useLayout } from '@/hooks/ui/useLayout';
import { useToday } from '@/hooks/useClock';

import { TaskRow, type TaskRowProps } from './TaskRow';

const ACTIVATION_DISTANCE = 12;
const POSTPONE_DISTANCE = 88;

/** A task that a swipe to the left postpones. */
export function SwipeableTaskRow({ task, children }: Omit<TaskRowProps, 'actions'>) {
    const { t } = useTranslation();
    const styles = useStyles();
    const today = useToday();
    const haptics = useHaptics();
    const { postponeTask } = useTaskActions();
    const [hasSwiped, setHasSwiped] = useState(false);
    const offset = useSharedValue(0);
    const targetLabel = formatRelativeDay(getPostponedDay(task.day, today), today);
    const postponeLabel = t('tasks.moveTo', { day: targetLabel });
    const { isWide } = useLayout();

    function handlePostpone() {
        haptics.playImpact();
        void postponeTask(task);
    }

    const swipe = Gesture.Pan()
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setHasSwiped, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, isCompleted) => {
            offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
            if (isCompleted && translationX < -POSTPONE_DISTANCE) {
                scheduleOnRN(handlePostpone);
            }
        });
    const rowStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offset.get() }],
        // With a mouse, releasing over the row would otherwise also click it.
        pointerEvents: offset.get() === 0 ? 'auto' : 'none'
    }));

    return (
        <GestureDetector
            gesture={swipe}
            touchAction="pan-y"
        >
            <View>
                {hasSwiped && (
                    <View
                        aria-hidden
                        style={styles.action}
                    >
                        <Icon
                            name="arrow-right"
                            size={16}
                            tone="onAccent"
                        />
                        <Text
                            isCompact
                            variant="secondary"
                            weight="medium"
                            tone="onAccent"
                        >
                            {targetLabel}
                        </Text>
                    </View>
                )}
                <Animated.View style={rowStyle}>
                    <TaskRow
                        task={task}
                        actions={[{ label: postponeLabel, onActivate: handlePostpone }]}
                    >
                        {isWide && (
                            <IconButton
                                icon="corner-down-right"
                                variant="plain"
                                tone="textMuted"
                                label={postponeLabel}
                                onPress={handlePostpone}
                            />
                        )}
                        {children}
                    </TaskRow>
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const useStyles = createThemedStyles((colors) => ({
    action: {
        ...StyleSheet.absoluteFill,
        top: 1,
        left: spacing.gutter,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 6,
        paddingRight: spacing.gutter,
        backgroundColor: colors.accent
    }
}));
