import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/database/Database';
import { saveLogEntry } from '@/database/log/logEntryRepository';
import { deleteRecords } from '@/database/records/recordWrites';
import type { LogFormValues } from '@/domain/log/LogTypeRule';
import { buildLogFormValues, createLogFormSchema, type LogFormTarget } from '@/domain/log/logForm';
import { formatEntryValue } from '@/domain/log/logTypeRules';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useNewRecordId } from '@/hooks/records/useNewRecordId';
import { useAppServices } from '@/hooks/useAppServices';
import type { LogEntry } from '@/schemas/log/logEntry';

import { useDisplayUnits } from './useDisplayUnits';

export type LogFormControl = Control<LogFormValues, unknown, LogEntry>;

/** The form of one entry. `target` is read once, and `onFinish` is called after a save or a deletion. */
export function useLogEntryForm(target: LogFormTarget, onFinish: () => void) {
    const { t } = useTranslation();
    const { clockStore } = useAppServices();
    const units = useDisplayUnits();
    const runWrite = useDatabaseWrite();
    const [{ entry: originalEntry, keepsEntry }] = useState(target);
    const newId = useNewRecordId();
    const id = originalEntry?.id ?? newId;
    const { time, timeZone } = clockStore.getState();
    const form = useForm<LogFormValues, unknown, LogEntry>({
        resolver: zodResolver(createLogFormSchema(target.type, id)),
        defaultValues: buildLogFormValues(target, { time, timeZone, unit: units.weightUnit })
    });

    async function writeAndFinish(write: (transaction: Transaction) => Promise<void>, undoText: string) {
        if (await runWrite(write, { undoText })) {
            onFinish();
        }
    }

    const saveEntry = form.handleSubmit(async (entry) => {
        // Saving an untouched imported total would freeze it as a manual one.
        if (originalEntry && !form.formState.isDirty) {
            onFinish();
            return;
        }
        const undoText = t('log.form.saved', { value: formatEntryValue(entry, units) });
        const replacedEntry = keepsEntry ? null : originalEntry;
        await writeAndFinish((transaction) => saveLogEntry(transaction, entry, replacedEntry), undoText);
    });

    function deleteEntry() {
        void writeAndFinish((transaction) => deleteRecords(transaction, 'logEntry', [id]), t('log.form.deleted'));
    }

    return { form, submitForm: () => void saveEntry(), deleteEntry: originalEntry ? deleteEntry : undefined };
}
