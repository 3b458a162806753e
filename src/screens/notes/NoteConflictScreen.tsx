import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConflictComparison } from '@/components/notes/ConflictComparison';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { type ConflictChoice, resolveConflictCopy } from '@/database/notes/conflictCopyRepository';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useRecord } from '@/hooks/records/useRecord';
import type { Note } from '@/schemas/notes/note';

export function NoteConflictScreen({ route }: StaticScreenProps<{ id: string }>) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const runWrite = useDatabaseWrite();
    const note = useRecord('note', route.params.id);

    function resolveConflict(copy: Note, choice: ConflictChoice) {
        // The screen below shows the copy, which remains only when both texts are kept.
        navigation.dispatch(choice === 'both' ? StackActions.pop() : StackActions.popToTop());
        void runWrite((transaction) => resolveConflictCopy(transaction, copy, choice), {
            undoText: t(`notes.conflict.resolved.${choice}`)
        });
    }

    if (!note?.conflictOrigin) {
        return note === undefined ? null : <NotFoundScreen />;
    }
    return (
        <StackScreen title={t('notes.conflict.title')}>
            <ConflictComparison
                origin={note.conflictOrigin}
                copyText={note.body}
                onChoose={(choice) => resolveConflict(note, choice)}
            />
        </StackScreen>
    );
}
