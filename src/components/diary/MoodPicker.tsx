import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/layout';
import { useHaptics } from '@/hooks/ui/useHaptics';
import { type Mood, moods } from '@/schemas/diary/diaryEntry';

export const moodIcons: Record<Mood, IconName> = {
    1: 'emoticon-cry-outline',
    2: 'emoticon-sad-outline',
    3: 'emoticon-neutral-outline',
    4: 'emoticon-happy-outline',
    5: 'emoticon-excited-outline'
};

const selectedMoodIcons: Record<Mood, IconName> = {
    1: 'emoticon-cry',
    2: 'emoticon-sad',
    3: 'emoticon-neutral',
    4: 'emoticon-happy',
    5: 'emoticon-excited'
};

/** Pressing the selected mood clears it. */
export function MoodPicker({ value, onChange }: { value: Mood | null; onChange: (mood: Mood | null) => void }) {
    const { t } = useTranslation();
    const haptics = useHaptics();

    function toggleMood(mood: Mood) {
        haptics.playSelection();
        onChange(mood === value ? null : mood);
    }

    return (
        <View
            role="radiogroup"
            aria-label={t('diary.mood')}
            style={styles.row}
        >
            {moods.map((mood) => (
                <Touchable
                    key={mood}
                    role="radio"
                    aria-label={t(`diary.moods.level${mood}`)}
                    aria-checked={mood === value}
                    onPress={() => toggleMood(mood)}
                    style={styles.mood}
                >
                    <Icon
                        name={mood === value ? selectedMoodIcons[mood] : moodIcons[mood]}
                        size={26}
                        tone={mood === value ? 'accentText' : 'textMuted'}
                    />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', marginRight: -9 },
    mood: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' }
});
