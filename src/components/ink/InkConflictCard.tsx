import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { deleteRecords } from '@/database/records/recordWrites';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useMediaFile } from '@/hooks/sync/useMediaFile';
import { useAppServices } from '@/hooks/useAppServices';
import type { InkConflict } from '@/schemas/ink/inkConflict';
import type { InkEditor } from '@/services/ink/InkEditor';
import { readInkDocument } from '@/services/ink/inkStorage';
import { mergeInkConflict } from '@/services/ink/mergeInkConflict';

import { InkSummaryCard } from './InkSummaryCard';

export function InkConflictCard({ conflict, editor }: { conflict: InkConflict; editor: InkEditor }) {
    const { t } = useTranslation();
    const { media } = useAppServices().sync;
    const runWrite = useDatabaseWrite();
    const isPageReady = useStore(editor.store, (state) => state.status === 'ready');
    const content = useMediaFile('ink', conflict.inkFileKey, async (key) => {
        const document = await readInkDocument(media, key);
        return document === 'missing' ? null : document;
    });
    const otherDocument = typeof content === 'string' ? null : content;
    const problem = content === null ? 'missing' : content;

    function deleteConflict(undoText?: string) {
        void runWrite((transaction) => deleteRecords(transaction, 'inkConflict', [conflict.id]), { undoText });
    }

    async function mergeConflict() {
        if (otherDocument && (await mergeInkConflict(editor, otherDocument))) {
            deleteConflict();
        }
    }

    return (
        <InkSummaryCard
            thumbKey={conflict.thumbKey}
            icon="git-branch"
            title={t('ink.conflict.title')}
            message={typeof problem === 'string' ? t(`ink.problems.${problem}.message`) : t('ink.conflict.message')}
        >
            <ButtonRow>
                <Button
                    variant="secondary"
                    label={t('ink.conflict.discard')}
                    onPress={() => deleteConflict(t('ink.discarded'))}
                />
                <Button
                    label={t('ink.conflict.merge')}
                    isDisabled={!otherDocument || !isPageReady}
                    onPress={() => void mergeConflict()}
                />
            </ButtonRow>
        </InkSummaryCard>
    );
}
