import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { palette } from '@/constants/palette';
import type { Transaction } from '@/database/Database';
import type { ExternalWrite } from '@/database/externalCalendars/externalTables';
import { deleteExternalWrite, setExternalWriteStatus } from '@/database/externalCalendars/externalWriteRepository';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useTimeZone } from '@/hooks/useClock';
import { convertWriteToLocalEvent } from '@/services/externalCalendars/externalEventWrites';

type Resolution = 'retry' | 'keep' | 'discard';

/** A change that its calendar refused, with the ways to resolve it. */
export function RejectedWriteRow({ write }: { write: ExternalWrite }) {
    const { t } = useTranslation();
    const timeZone = useTimeZone();
    const runWrite = useDatabaseWrite();
    const [isOpen, setIsOpen] = useState(false);
    const { operation } = write;
    const { title } = operation.kind === 'create' ? operation.draft : operation.event;

    const resolutions: Record<Resolution, (transaction: Transaction) => Promise<void>> = {
        retry: (transaction) => setExternalWriteStatus(transaction, write.id, 'queued'),
        keep: (transaction) => convertWriteToLocalEvent(transaction, write, timeZone),
        discard: (transaction) => deleteExternalWrite(transaction, write.id)
    };
    const options: Option<Resolution>[] = [
        { value: 'retry', icon: 'refresh-cw', label: t('externalCalendars.rejected.retry') },
        { value: 'keep', icon: 'calendar', label: t('externalCalendars.rejected.keep') },
        { value: 'discard', icon: 'trash-2', label: t('externalCalendars.rejected.discard'), isDestructive: true }
    ];
    return (
        <>
            <ListRow
                icon="alert-circle"
                iconColor={palette.red}
                title={title}
                subtitle={t(`externalCalendars.rejected.reasons.${operation.kind}`)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionSheet
                    title={title}
                    options={options.filter(({ value }) => value !== 'keep' || operation.kind !== 'delete')}
                    onSelect={(resolution) => void runWrite(resolutions[resolution])}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
