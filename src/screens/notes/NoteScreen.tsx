import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { NoteDetail } from '@/components/notes/detail/NoteDetail';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { StackScreen, type StackScreenProps } from '@/components/ui/StackScreen';
import { type NoteParams, noteParamsSchema } from '@/schemas/notes/noteParams';

/** A narrow header has no room for a title beside the note's three actions. */
function UntitledScreen({ actions, children }: StackScreenProps) {
    return <StackScreen actions={actions}>{children}</StackScreen>;
}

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
            Frame={UntitledScreen}
            onClose={() => navigation.goBack()}
        />
    );
}
