import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import { logError } from '@/lib/logError';

export function useStepImport() {
    const { t } = useTranslation();
    const { platform, log } = useAppServices();
    const showToast = useShowToast();
    const isEnabled = useStore(log.stepImport.store, (state) => state.isEnabled);

    const access = useQuery({
        queryKey: ['healthAccess', isEnabled],
        queryFn: async () => ({
            isAvailable: (await platform.health?.checkAvailability()) ?? false,
            isRevoked: isEnabled && !(await platform.health?.checkPermission())
        }),
        placeholderData: (previousAccess) => previousAccess
    });

    const enabling = useMutation({
        mutationFn: log.stepImport.enableImport,
        onSuccess(result) {
            if (result !== 'denied') {
                showToast({ text: t('log.stepImport.finished', { count: result }) });
            }
        },
        onError(error) {
            logError('Importing steps', error);
            showToast({ text: t('log.stepImport.failed'), isError: true });
        }
    });

    return {
        isEnabled: isEnabled || enabling.isPending,
        isAvailable: access.data?.isAvailable ?? false,
        isDenied: enabling.data === 'denied' || (access.data?.isRevoked ?? false),
        setEnabled: (value: boolean) =>
            value ? enabling.mutate() : log.stepImport.store.setState({ isEnabled: false })
    };
}
