import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import { logError } from '@/lib/logError';
import type { PickedPhoto } from '@/platform/photos/PhotoPicker';
import type { Day } from '@/schemas/fields';

interface AddPhotosRequest {
    pickPhotos: () => Promise<PickedPhoto[] | 'denied'>;
    day: Day;
    note: string;
}

/** Picks and stores photos. `onAdded` is called once at least one is stored. */
export function useAddPhotos(onAdded: () => void) {
    const { t } = useTranslation();
    const { log, clockStore } = useAppServices();
    const showToast = useShowToast();

    const adding = useMutation({
        async mutationFn({ pickPhotos, day, note }: AddPhotosRequest) {
            const photos = await pickPhotos();
            return photos === 'denied'
                ? photos
                : log.addPhotos(photos, { day, note, time: clockStore.getState().time });
        },
        onSuccess(result) {
            if (result === 'denied') {
                return;
            }
            if (result.addedCount > 0) {
                showToast({ text: t('log.photos.added', { count: result.addedCount }) });
                onAdded();
            }
            if (result.failedCount > 0) {
                showToast({ text: t('log.photos.failed', { count: result.failedCount }), isError: true });
            }
        },
        onError(error) {
            logError('Picking photos', error);
            showToast({ text: t('common.errors.actionFailed'), isError: true });
        }
    });

    return { pickAndAddPhotos: adding.mutate, isBusy: adding.isPending, isCameraDenied: adding.data === 'denied' };
}
