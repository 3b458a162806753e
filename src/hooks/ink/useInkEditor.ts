import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import type { Day } from '@/schemas/fields';
import { createInkEditor, type InkEditor } from '@/services/ink/InkEditor';
import type { RenderThumbnail } from '@/services/ink/inkStorage';
import { MediaTooLargeError } from '@/services/sync/media/MediaLibrary';
import { MAX_MEDIA_BYTES } from '@protocol/media';

/** Edits the ink of `day`, saving after a pause, on leaving the foreground and on unmount. `day` is read once. */
export function useInkEditor(day: Day, renderThumbnail: RenderThumbnail): InkEditor {
    const { t } = useTranslation();
    const { database, platform, sync, notes } = useAppServices();
    const showToast = useShowToast();

    function onSaveFailed(error: unknown, retry: () => void) {
        const limit = MAX_MEDIA_BYTES / BYTES_PER_MEGABYTE;
        const text =
            error instanceof MediaTooLargeError ? t('ink.tooLarge', { limit }) : t('common.errors.writeFailed');
        showToast({ text, isError: true, action: { label: t('common.retry'), onPress: retry } });
    }

    const [editor] = useState(() => {
        const defaultPaper = notes.inkPreferencesStore.getState().paper;
        return createInkEditor({ database, media: sync.media, day, defaultPaper, renderThumbnail, onSaveFailed });
    });

    useEffect(() => editor.startEditing(), [editor]);
    useEffect(() => platform.lifecycle.subscribeToForeground(() => void editor.saveDocument()), [editor, platform]);
    return editor;
}
