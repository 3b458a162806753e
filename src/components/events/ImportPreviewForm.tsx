import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/settings/CategoryChips';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ShowMoreRow } from '@/components/ui/ShowMoreRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { palette } from '@/constants/palette';
import { formatEventTiming } from '@/domain/events/formatEventTiming';
import { isSeries } from '@/domain/events/recurrence/occurrences';
import { useViewer } from '@/hooks/events/useViewer';
import type { ImportChoices, ImportPreview } from '@/services/events/icsTransfer';

const SAMPLE_COUNT = 4;
const SKIPPED_PAGE_SIZE = 25;

interface ImportPreviewFormProps {
    fileName: string;
    preview: ImportPreview;
    onImport: (choices: ImportChoices) => void;
    onChooseFile: () => void;
}

export function ImportPreviewForm({ fileName, preview, onImport, onChooseFile }: ImportPreviewFormProps) {
    const { t } = useTranslation();
    const viewer = useViewer();
    const { newEvents, changedEvents, unchangedCount, skippedEntries } = preview;
    const [categoryId, setCategoryId] = useState<string | null>(null);
    const [replacesChangedEvents, setReplacesChangedEvents] = useState(false);
    const [skippedLimit, setSkippedLimit] = useState(SKIPPED_PAGE_SIZE);
    const importCount = newEvents.length + (replacesChangedEvents ? changedEvents.length : 0);
    const limits = { titleLimit: MAX_TITLE_LENGTH, bodyLimit: MAX_BODY_LENGTH };
    return (
        <>
            <RowCard>
                <ListRow
                    icon="file"
                    iconColor={palette.green}
                    title={fileName}
                    subtitle={t('events.import.newCount', { count: newEvents.length })}
                />
                {unchangedCount > 0 && (
                    <ListRow
                        icon="check"
                        iconColor={palette.slate}
                        title={t('events.import.unchangedCount', { count: unchangedCount })}
                    />
                )}
                {changedEvents.length > 0 && (
                    <SwitchRow
                        icon="refresh-cw"
                        iconColor={palette.amber}
                        title={t('events.import.replaceCount', { count: changedEvents.length })}
                        subtitle={t('events.import.replaceHint')}
                        value={replacesChangedEvents}
                        onChange={setReplacesChangedEvents}
                    />
                )}
            </RowCard>
            {newEvents.length > 0 && (
                <>
                    <SectionTitle title={t('events.import.preview')} />
                    <RowCard>
                        {newEvents.slice(0, SAMPLE_COUNT).map((event) => (
                            <ListRow
                                key={event.id}
                                icon={isSeries(event) ? 'repeat' : 'calendar'}
                                title={event.title}
                                subtitle={formatEventTiming(event, viewer).join(' · ')}
                            />
                        ))}
                    </RowCard>
                    <SectionTitle title={t('events.import.category')} />
                    <CategoryChips
                        kind="event"
                        noneLabel={t('common.none')}
                        value={categoryId}
                        onChange={setCategoryId}
                    />
                </>
            )}
            {importCount > 0 && (
                <Button
                    label={t('events.import.submit', { count: importCount })}
                    onPress={() => onImport({ categoryId, replacesChangedEvents })}
                />
            )}
            <TextButton
                label={t('events.import.chooseOtherFile')}
                onPress={onChooseFile}
            />
            {skippedEntries.length > 0 && (
                <>
                    <SectionTitle
                        title={t('events.import.skipped')}
                        detail={String(skippedEntries.length)}
                    />
                    <RowCard>
                        {skippedEntries.slice(0, skippedLimit).map(({ title, reason }, index) => (
                            <ListRow
                                key={index}
                                icon="slash"
                                title={title}
                                subtitle={t(`events.import.skipReasons.${reason}`, limits)}
                            />
                        ))}
                        {skippedEntries.length > skippedLimit && (
                            <ShowMoreRow onPress={() => setSkippedLimit(skippedLimit + SKIPPED_PAGE_SIZE)} />
                        )}
                    </RowCard>
                </>
            )}
        </>
    );
}
