import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { NoteDetail } from '@/components/notes/detail/NoteDetail';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { type NoteParams, noteParamsSchema } from '@/schemas/notes/noteParams';

export function NoteScreen({ route }: StaticScreenProps<NoteParams>) {
    const navigation = useNavigation();
    const params = noteParamsSchema.safeParse(route.params).data;
    if (!params) {
        return <NotFoundScreen />;
    }
    return (
        <NoteDetail
            key={params.id}
            params={params}
            Frame={StackScreen}
            onClose={() => navigation.goBack()}
        />
    );
}
