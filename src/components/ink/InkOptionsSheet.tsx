import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useInkPreferences } from '@/hooks/ink/useInkPreferences';
import { type Paper, papers } from '@/schemas/ink/inkDocument';
import type { InkEditor } from '@/services/ink/InkEditor';

export function InkOptionsSheet({ editor, onClose }: { editor: InkEditor; onClose: () => void }) {
    const { t } = useTranslation();
    const { preferences, updatePreferences } = useInkPreferences();
    const document = useStore(editor.store, (state) => state.document);

    function selectPaper(paper: Paper) {
        editor.editDocument({ paper });
        updatePreferences({ paper });
    }

    function clearPage() {
        editor.editDocument({ strokes: [] });
        onClose();
    }

    return (
        <Sheet
            title={t('ink.options')}
            onClose={onClose}
        >
            <SegmentedControl
                label={t('ink.paper')}
                options={papers.map((value) => ({ value, label: t(`ink.papers.${value}`) }))}
                value={document.paper}
                onChange={selectPaper}
            />
            <RowCard>
                <SwitchRow
                    icon="gesture-tap"
                    title={t('ink.fingerDrawing')}
                    subtitle={t('ink.fingerDrawingHint')}
                    value={preferences.canFingerDraw}
                    onChange={(canFingerDraw) => updatePreferences({ canFingerDraw })}
                />
            </RowCard>
            <Button
                variant="danger"
                icon="trash-2"
                label={t('ink.clear')}
                isDisabled={document.strokes.length === 0}
                onPress={clearPage}
            />
        </Sheet>
    );
}
