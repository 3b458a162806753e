import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { RecordOf, RecordType } from '@/database/records/syncedTables';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import { createRecordEditor } from '@/services/records/RecordEditor';

/**
 * Edits the record that has the id of `emptyRecord`, saving after a pause in typing, on leaving the foreground and
 * on unmount. The arguments are read once, so give the calling component a `key` that identifies the record.
 */
export function useRecordEditor<Type extends RecordType>(type: Type, emptyRecord: RecordOf<Type>) {
    const { t } = useTranslation();
    const { database, platform } = useAppServices();
    const showToast = useShowToast();
    const [editor] = useState(() =>
        createRecordEditor({
            database,
            type,
            emptyRecord,
            onSaveFailed: (retry) =>
                showToast({
                    text: t('common.errors.writeFailed'),
                    isError: true,
                    action: { label: t('common.retry'), onPress: retry }
                })
        })
    );

    useEffect(() => editor.startEditing(), [editor]);
    useEffect(() => platform.lifecycle.subscribeToForeground(() => void editor.saveDraft()), [editor, platform]);

    return { ...useStore(editor.store), updateDraft: editor.updateDraft, saveDraft: editor.saveDraft };
}

export type OpenRecordEditor<Type extends RecordType> = ReturnType<typeof useRecordEditor<Type>>;
