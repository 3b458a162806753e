import type { StaticScreenProps } from '@react-navigation/native';
import { z } from 'zod';

import { PeriodEditor } from '@/components/school/period/PeriodEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { buildNewPeriod } from '@/domain/school/periods';
import { useNewRecordId } from '@/hooks/records/useNewRecordId';
import { useTimetableContent } from '@/hooks/school/useTimetableContent';
import { useFirstLoadedValue } from '@/hooks/ui/useFirstLoadedValue';
import { weekLetters } from '@/schemas/school/period';

/** The parameters of a link arrive as strings. */
const cellSchema = z.object({
    weekday: z.coerce.number(),
    slot: z.coerce.number().int().min(1),
    weekLetter: z.enum(weekLetters).catch('A')
});

export function NewPeriodScreen({
    route: { params }
}: StaticScreenProps<z.infer<typeof cellSchema> & { timetableId: string }>) {
    const id = useNewRecordId();
    const content = useTimetableContent(params.timetableId);
    const cell = cellSchema.safeParse(params).data;
    const period = useFirstLoadedValue(content && cell && buildNewPeriod(id, content.timetable, content.periods, cell));
    if (!content || !period) {
        return content === undefined ? null : <NotFoundScreen />;
    }
    return (
        <PeriodEditor
            isNew
            timetable={content.timetable}
            periods={content.periods}
            period={period}
        />
    );
}
