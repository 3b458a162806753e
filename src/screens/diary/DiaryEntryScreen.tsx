import type { StaticScreenProps } from '@react-navigation/native';

import { DiaryEditor } from '@/components/diary/DiaryEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { type Day, daySchema } from '@/schemas/fields';

export function DiaryEntryScreen({ route: { params } }: StaticScreenProps<{ day: Day }>) {
    if (!daySchema.safeParse(params.day).success) {
        return <NotFoundScreen />;
    }
    return (
        <DiaryEditor
            key={params.day}
            day={params.day}
        />
    );
}
