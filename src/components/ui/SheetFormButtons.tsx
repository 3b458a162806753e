import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

interface SheetFormButtonsProps {
    isSubmitting: boolean;
    onSubmit: () => void;
    /** Absent for a record that is not stored yet. */
    onDelete?: () => void;
}

/** The Delete and Save buttons that end a form in a sheet. */
export function SheetFormButtons({ isSubmitting, onSubmit, onDelete }: SheetFormButtonsProps) {
    const { t } = useTranslation();
    return (
        <ButtonRow>
            {onDelete && (
                <Button
                    variant="danger"
                    label={t('common.delete')}
                    onPress={onDelete}
                />
            )}
            <Button
                label={t('common.save')}
                isDisabled={isSubmitting}
                onPress={onSubmit}
            />
        </ButtonRow>
    );
}
