import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DiaryTimeline } from '@/components/diary/DiaryTimeline';
import { MoodYear } from '@/components/diary/MoodYear';
import { IconButton } from '@/components/ui/IconButton';
import { ListColumn } from '@/components/ui/ListColumn';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { spacing } from '@/constants/layout';
import { useSetRouteParams } from '@/hooks/ui/useSetRouteParams';
import { useToday } from '@/hooks/useClock';

const segments = ['timeline', 'moods'] as const;

type DiarySegment = (typeof segments)[number];
type DiaryParams = { segment?: DiarySegment };

export function DiaryScreen({ route: { params } }: StaticScreenProps<DiaryParams | undefined>) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const setParams = useSetRouteParams<DiaryParams>();
    const segment = params?.segment === 'moods' ? 'moods' : 'timeline';
    const writeToday = () => navigation.navigate('DiaryEntry', { day: today });

    return (
        <StackScreen
            title={t('diary.title')}
            actions={
                <IconButton
                    icon="edit-2"
                    label={t('diary.writeToday')}
                    onPress={writeToday}
                />
            }
        >
            <ListColumn style={styles.segments}>
                <SegmentedControl<DiarySegment>
                    label={t('diary.segmentLabel')}
                    options={segments.map((value) => ({ value, label: t(`diary.segments.${value}`) }))}
                    value={segment}
                    onChange={(value) => setParams({ segment: value })}
                />
            </ListColumn>
            {segment === 'timeline' ? <DiaryTimeline onWriteToday={writeToday} /> : <MoodYear />}
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    segments: { paddingBottom: spacing.tight }
});
