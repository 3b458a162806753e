import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPhotosSheet } from '@/components/log/photos/AddPhotosSheet';
import { DayPhotoStrip } from '@/components/log/photos/PhotoStrip';
import { AutosaveStatus } from '@/components/ui/AutosaveStatus';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { spacing } from '@/constants/layout';
import { formatLongDay } from '@/domain/dates/dateLabels';
import { useRecordEditor } from '@/hooks/records/useRecordEditor';
import { useToday } from '@/hooks/useClock';
import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';

import { MoodPicker } from './MoodPicker';
import { OnThisDay } from './OnThisDay';

/** A full-screen editor that saves by itself. Give it `day` as its key. */
export function DiaryEditor({ day }: { day: Day }) {
    const { t } = useTranslation();
    const today = useToday();
    const editor = useRecordEditor('diaryEntry', buildEmptyDiaryEntry(day));
    const [isAddingPhotos, setIsAddingPhotos] = useState(false);
    const { text, mood } = editor.draft;

    return (
        <StackScreen
            background="surface"
            actions={
                <IconButton
                    icon="image"
                    label={t('log.photos.add')}
                    onPress={() => setIsAddingPhotos(true)}
                />
            }
        >
            {editor.isLoaded && (
                <ScrollContent>
                    <Text
                        role="heading"
                        variant="title"
                    >
                        {formatLongDay(day, today)}
                    </Text>
                    <View style={styles.moods}>
                        <MoodPicker
                            value={mood}
                            onChange={(newMood) => editor.updateDraft({ mood: newMood })}
                        />
                        {mood && (
                            <Text
                                tone="accentText"
                                weight="medium"
                            >
                                {t(`diary.moods.level${mood}`)}
                            </Text>
                        )}
                    </View>
                    <DayPhotoStrip day={day} />
                    <TextInput
                        multiline
                        autoFocus={!text}
                        scrollEnabled={false}
                        label={t('diary.text')}
                        placeholder={t('diary.placeholder')}
                        value={text}
                        onChangeText={(newText) => editor.updateDraft({ text: newText })}
                        style={styles.input}
                    />
                    <AutosaveStatus editor={editor} />
                    <OnThisDay day={day} />
                </ScrollContent>
            )}
            {isAddingPhotos && (
                <AddPhotosSheet
                    day={day}
                    onClose={() => setIsAddingPhotos(false)}
                />
            )}
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    moods: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.gutter,
        marginLeft: -spacing.gap,
        marginTop: -spacing.small
    },
    input: { flexGrow: 1, minHeight: 240, fontSize: 17, lineHeight: 27 }
});
