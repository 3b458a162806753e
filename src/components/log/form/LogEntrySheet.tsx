import { logEntryTable } from '@/database/log/logEntryTable';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { loadLogFormTarget, type LogFormRequest } from '@/services/log/logQueries';

import { AddPhotosSheet } from '../photos/AddPhotosSheet';

import { LogEntryForm } from './LogEntryForm';

interface LogEntrySheetProps {
    request: LogFormRequest;
    onClose: () => void;
}

/** The one sheet in which every screen adds and edits log entries. */
export function LogEntrySheet({ request, onClose }: LogEntrySheetProps) {
    const target = useDatabaseQuery({
        queryKey: ['logFormTarget', request],
        tables: [logEntryTable],
        query: (orm) => loadLogFormTarget(orm, request)
    });

    if (!target) {
        return null;
    }
    if (target.type === 'photo' && !target.entry) {
        return (
            <AddPhotosSheet
                day={target.day}
                onClose={onClose}
            />
        );
    }
    return (
        <LogEntryForm
            target={target}
            onClose={onClose}
        />
    );
}
