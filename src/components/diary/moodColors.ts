import { palette } from '@/constants/palette';
import type { Mood } from '@/schemas/diary/diaryEntry';

export const moodColors: Record<Mood, string> = {
    1: palette.red,
    2: palette.amber,
    3: palette.slate,
    4: palette.blue,
    5: palette.green
};
