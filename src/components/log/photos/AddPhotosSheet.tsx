import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormDateField } from '@/components/ui/FormPickerFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useAddPhotos } from '@/hooks/log/useAddPhotos';
import { useAppServices } from '@/hooks/useAppServices';
import type { PhotoPicker } from '@/platform/photos/PhotoPicker';
import { type Day, daySchema, shortTextSchema } from '@/schemas/fields';

import { LogSheetHeader } from '../form/LogSheetHeader';

const detailsSchema = z.object({ day: daySchema, note: shortTextSchema });

export function AddPhotosSheet({ day, onClose }: { day: Day; onClose: () => void }) {
    const { t } = useTranslation();
    const { pickFromLibrary, takePhoto } = useAppServices().platform.photoPicker;
    const { pickAndAddPhotos, isBusy, isCameraDenied } = useAddPhotos(onClose);
    const { control, formState, handleSubmit } = useForm({
        resolver: zodResolver(detailsSchema),
        defaultValues: { day, note: '' }
    });

    function addPhotosFrom(pickPhotos: NonNullable<PhotoPicker['takePhoto']>) {
        void handleSubmit((details) => pickAndAddPhotos({ ...details, pickPhotos }))();
    }

    return (
        <Sheet
            title={t('log.photos.add')}
            header={
                <LogSheetHeader type="photo">
                    <FormDateField
                        control={control}
                        name="day"
                        label={t('log.form.date')}
                    />
                </LogSheetHeader>
            }
            hasUnsavedChanges={formState.isDirty}
            onClose={onClose}
        >
            <FormTextField
                control={control}
                name="note"
                label={t('log.form.caption')}
                icon="align-left"
                returnKeyType="done"
            />
            {isCameraDenied && <PermissionNotice permission="camera" />}
            <ButtonRow>
                {takePhoto && (
                    <Button
                        variant="secondary"
                        icon="camera"
                        label={t('log.photos.camera')}
                        isDisabled={isBusy}
                        onPress={() => addPhotosFrom(takePhoto)}
                    />
                )}
                <Button
                    icon="image"
                    label={t('log.photos.library')}
                    isBusy={isBusy}
                    onPress={() => addPhotosFrom(pickFromLibrary)}
                />
            </ButtonRow>
        </Sheet>
    );
}
