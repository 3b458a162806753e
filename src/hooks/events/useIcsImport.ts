import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IcsFileError } from '@/domain/events/ics/icsComponents';
import { useAppServices } from '@/hooks/useAppServices';
import { logError } from '@/lib/logError';
import {
    type ImportChoices,
    importIcsEvents,
    type ImportPreview,
    MAX_ICS_MEGABYTES,
    previewIcsImport
} from '@/services/events/icsTransfer';

type ImportStage =
    | { name: 'choosing'; errorMessage?: string }
    | { name: 'reading' | 'importing'; progress: number }
    | { name: 'previewing'; fileName: string; preview: ImportPreview }
    | { name: 'finished'; eventCount: number };

/** The stages of an .ics import, from choosing a file to its result. */
export function useIcsImport() {
    const { t } = useTranslation();
    const { database, platform } = useAppServices();
    const [stage, setStage] = useState<ImportStage>({ name: 'choosing' });

    async function chooseFile() {
        try {
            const document = await platform.documentExchange.pickDocument('.ics');
            if (document) {
                setStage({ name: 'reading', progress: 0 });
                const preview = await previewIcsImport(database, document, platform.clock.getTimeZone(), (progress) =>
                    setStage({ name: 'reading', progress })
                );
                setStage({ name: 'previewing', fileName: document.name, preview });
            }
        } catch (error) {
            if (!(error instanceof IcsFileError)) {
                logError('Reading an .ics file', error);
            }
            const problem = error instanceof IcsFileError ? error.problem : 'unreadable';
            setStage({
                name: 'choosing',
                errorMessage: t(`events.import.problems.${problem}`, { limit: MAX_ICS_MEGABYTES })
            });
        }
    }

    async function importEvents(preview: ImportPreview, choices: ImportChoices) {
        try {
            setStage({ name: 'importing', progress: 0 });
            const eventCount = await importIcsEvents(database, preview, choices, (progress) =>
                setStage({ name: 'importing', progress })
            );
            setStage({ name: 'finished', eventCount });
        } catch (error) {
            logError('Storing imported events', error);
            setStage({ name: 'choosing', errorMessage: t('common.errors.writeFailed') });
        }
    }

    return { stage, chooseFile, importEvents };
}
