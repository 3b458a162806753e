import { useCallback, useEffect, useRef, useState } from 'react';

import { BackupError, type BackupProblem } from '@/domain/backup/BackupError';
import { logError } from '@/lib/logError';
import type { TaskControl } from '@/services/backup/ProgressTracker';

export type BackupTask<Result> =
    | { status: 'idle' }
    | { status: 'running'; progress: number }
    | { status: 'done'; result: Result }
    | { status: 'failed'; problem: BackupProblem | 'other' };

/** Runs one long operation at a time, with progress. Cancelling, or unmounting, stops it. */
export function useBackupTask<Result>() {
    const [task, setTask] = useState<BackupTask<Result>>({ status: 'idle' });
    const controllerRef = useRef<AbortController | null>(null);
    const cancelTask = useCallback(() => controllerRef.current?.abort(), []);

    useEffect(() => cancelTask, [cancelTask]);

    function startTask(operation: (control: TaskControl) => Promise<Result>) {
        if (controllerRef.current) {
            return;
        }
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;

        function describeFailure(error: unknown): BackupTask<Result> {
            if (signal.aborted) {
                return { status: 'idle' };
            }
            if (error instanceof BackupError) {
                return { status: 'failed', problem: error.problem };
            }
            logError('Running an export or restore', error);
            return { status: 'failed', problem: 'other' };
        }

        const onProgress = (progress: number) => setTask({ status: 'running', progress });
        onProgress(0);
        void operation({ signal, onProgress })
            .then((result): BackupTask<Result> => ({ status: 'done', result }), describeFailure)
            .then((finishedTask) => {
                controllerRef.current = null;
                setTask(finishedTask);
            });
    }

    function resetTask() {
        cancelTask();
        setTask({ status: 'idle' });
    }

    return { task, startTask, cancelTask, resetTask };
}
