import { useMutation } from '@tanstack/react-query';

import { useShowToast } from '@/hooks/ui/useShowToast';
import { ApiError, logUnexpectedError } from '@/lib/apiClient';
import { i18n } from '@/lib/i18n';

function formatFailure(error: Error): string {
    const messages: Partial<Record<string, string>> = i18n.t('sync.errors', { returnObjects: true });
    return (error instanceof ApiError && messages[error.code]) || i18n.t('common.errors.actionFailed');
}

interface ServerActionOptions {
    /** Shows a failure as a toast, for a control that has nowhere to show `errorMessage`. */
    showsErrorToast?: boolean;
}

/** Runs an action that waits for the server, and describes its failure in the user's words. */
export function useServerAction<Input = void>(
    action: (input: Input) => Promise<unknown>,
    { showsErrorToast = false }: ServerActionOptions = {}
) {
    const showToast = useShowToast();
    const { mutate, isPending, error, reset } = useMutation({
        mutationFn: (input: Input) => action(input),
        onError(failure) {
            logUnexpectedError('Running a server action', failure);
            if (showsErrorToast) {
                showToast({ text: formatFailure(failure), isError: true });
            }
        }
    });
    return {
        runAction: (input: Input) => {
            if (!isPending) {
                mutate(input);
            }
        },
        isPending,
        errorMessage: error ? formatFailure(error) : undefined,
        clearError: () => {
            if (error) {
                reset();
            }
        }
    };
}
