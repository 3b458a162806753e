import countBy from 'lodash/countBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, RowCard } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/IconSquare';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { YearStepper } from '@/components/ui/YearStepper';
import { listMoods } from '@/database/diary/diaryEntryRepository';
import { diaryEntryTable } from '@/database/diary/diaryEntryTable';
import { getYear, getYearRange, listMonthsOfYear, type Month } from '@/domain/dates/months';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useToday } from '@/hooks/useClock';
import { moods } from '@/schemas/diary/diaryEntry';

import { MoodMonthRow } from './MoodMonthRow';
import { MoodMonthSheet } from './MoodMonthSheet';
import { moodIcons } from './MoodPicker';
import { moodColors } from './moodColors';

export function MoodYear() {
    const { t } = useTranslation();
    const currentYear = getYear(useToday());
    const [year, setYear] = useState(currentYear);
    const [openMonth, setOpenMonth] = useState<Month | null>(null);
    const moodDays = useDatabaseQuery({
        queryKey: ['moodsOfYear', year],
        tables: [diaryEntryTable],
        query: (orm) => listMoods(orm, getYearRange(year)),
        keepsPreviousResult: true
    });
    const dayCounts = countBy(moodDays, 'mood');
    const moodsByDay = new Map(moodDays?.map(({ day, mood }) => [day, mood]));

    return (
        <ScrollContent>
            <YearStepper
                year={year}
                maxYear={currentYear}
                onChange={setYear}
            />
            <Card style={styles.moods}>
                {moods.map((mood) => (
                    <View
                        key={mood}
                        accessible
                        style={styles.mood}
                    >
                        <IconSquare
                            icon={moodIcons[mood]}
                            color={moodColors[mood]}
                            size={40}
                        />
                        <Text
                            isCompact
                            variant="secondary"
                            weight="medium"
                        >
                            {t(`diary.moods.level${mood}`)}
                        </Text>
                        <Text
                            isCompact
                            variant="caption"
                            tone="textMuted"
                        >
                            {t('dates.dayCount', { count: dayCounts[mood] ?? 0 })}
                        </Text>
                    </View>
                ))}
            </Card>
            {moodDays?.length === 0 && <Notice text={t('diary.noMoods')} />}
            <RowCard>
                {listMonthsOfYear(year).map((month) => (
                    <MoodMonthRow
                        key={month}
                        month={month}
                        moodsByDay={moodsByDay}
                        onPress={() => setOpenMonth(month)}
                    />
                ))}
            </RowCard>
            {openMonth && (
                <MoodMonthSheet
                    month={openMonth}
                    moodsByDay={moodsByDay}
                    onClose={() => setOpenMonth(null)}
                />
            )}
        </ScrollContent>
    );
}

const styles = StyleSheet.create({
    moods: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    mood: { flex: 1, alignItems: 'center', gap: 2 }
});
