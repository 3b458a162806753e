import { saveRecords } from '@/database/records/recordWrites';
import { addDays, listDays } from '@/domain/dates/days';
import { buildEmptyDiaryEntry, type Mood, moods } from '@/schemas/diary/diaryEntry';

import type { Seeder } from './Seeder';

const sampleEntries: { offset: number; mood: Mood; text: string }[] = [
    { offset: -365, mood: 5, text: 'First day in the new studio. Everything smells of paint and possibility.' },
    {
        offset: -11,
        mood: 5,
        text: 'Slow breakfast, then a long walk through the beech wood. No plans, and all the better for it.'
    },
    { offset: -8, mood: 3, text: 'The review ran over, but dinner made up for it. Must ask for the soup recipe.' },
    { offset: -5, mood: 4, text: 'Bought far too many oranges at the market. Marmalade tomorrow.' },
    { offset: -3, mood: 2, text: 'Slept badly and it showed. Early night.' },
    {
        offset: 0,
        mood: 4,
        text: 'Cold, bright morning. Walked the long way by the river and finally fixed the outline.'
    }
];

export const diarySeeder: Seeder = {
    seedSample({ transaction, today, random }) {
        const moodEntries = listDays({ firstDay: addDays(today, -300), lastDay: addDays(today, -21) })
            .filter(() => random.pickBoolean(0.8))
            .map((day) => ({
                ...buildEmptyDiaryEntry(day),
                mood: random.pickItem([...moods, 3, 4, 4, 4, 5, 5] as const)
            }));
        const entries = sampleEntries.map(({ offset, ...entry }) => ({
            ...buildEmptyDiaryEntry(addDays(today, offset)),
            ...entry
        }));
        return saveRecords(transaction, 'diaryEntry', [...moodEntries, ...entries]);
    },
    seedHistory({ transaction, random }, days) {
        const entries = days.map((day) => ({
            ...buildEmptyDiaryEntry(day),
            mood: random.pickItem(moods),
            text: Array.from({ length: random.pickInteger(1, 8) }, () => random.pickItem(sampleEntries).text).join(' ')
        }));
        return saveRecords(transaction, 'diaryEntry', entries);
    }
};
