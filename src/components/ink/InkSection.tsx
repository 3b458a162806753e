import { Skia } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AutosaveStatus } from '@/components/ui/AutosaveStatus';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { updateRecord } from '@/database/records/recordWrites';
import { useInkEditor } from '@/hooks/ink/useInkEditor';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import type { DayPage } from '@/schemas/calendar/dayPage';
import type { InkConflict } from '@/schemas/ink/inkConflict';
import { createThumbnailRenderer } from '@/services/ink/createThumbnailRenderer';

import { EditableInkPage } from './EditableInkPage';
import { InkConflictCard } from './InkConflictCard';
import { InkPage } from './InkPage';
import { InkSummaryCard } from './InkSummaryCard';

const renderThumbnail = createThumbnailRenderer(Skia);

interface InkSectionProps {
    page: DayPage;
    conflicts: InkConflict[];
    isEditable: boolean;
}

/** The handwriting of a Day page. This module evaluates Skia, so load it with `createLazySkiaComponent`. */
export function InkSection({ page, conflicts, isEditable }: InkSectionProps) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const editor = useInkEditor(page.day, renderThumbnail);
    const status = useStore(editor.store, (state) => state.status);
    const saveStatus = useStore(editor.store, (state) => state.saveStatus);
    if (status === 'loading') {
        return null;
    }

    function discardInk() {
        void runWrite(
            (transaction) => updateRecord(transaction, 'dayPage', page.id, { inkFileKey: null, thumbKey: null }),
            { undoText: t('ink.discarded') }
        );
    }

    const saveText = saveStatus === 'saved' ? t('common.saved') : undefined;
    return (
        <>
            <SectionTitle
                title={t('ink.title')}
                detail={isEditable ? saveText : t('ink.readOnly')}
            />
            {saveStatus === 'failed' && (
                <AutosaveStatus editor={{ saveStatus, validationMessage: null, saveDraft: editor.saveDocument }} />
            )}
            {conflicts.map((conflict) => (
                <InkConflictCard
                    key={conflict.id}
                    conflict={conflict}
                    editor={editor}
                />
            ))}
            {status !== 'ready' && (
                <InkSummaryCard
                    thumbKey={page.thumbKey}
                    icon={status === 'missing' ? 'download-cloud' : 'alert-circle'}
                    title={t(`ink.problems.${status}.title`)}
                    message={t(`ink.problems.${status}.message`)}
                >
                    {status === 'corrupt' && (
                        <Button
                            variant="danger"
                            label={t('ink.clear')}
                            onPress={discardInk}
                        />
                    )}
                </InkSummaryCard>
            )}
            {status === 'ready' && isEditable && <EditableInkPage editor={editor} />}
            {status === 'ready' && !isEditable && page.inkFileKey && (
                <RowCard>
                    <InkPage editor={editor} />
                </RowCard>
            )}
        </>
    );
}
