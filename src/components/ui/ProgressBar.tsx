import { View } from 'react-native';

import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

interface ProgressBarProps {
    /** The accessible name. */
    label: string;
    /** From 0 to 1. */
    progress: number;
    /** Defaults to the accent. */
    color?: string;
}

export function ProgressBar({ label, progress, color }: ProgressBarProps) {
    const styles = useStyles();
    const percentage = Math.round(progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percentage}%` }, color ? { backgroundColor: color } : null]} />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    track: { height: 6, overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
    fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent }
}));
