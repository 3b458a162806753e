import { useTranslation } from 'react-i18next';

import { sizes } from '@/constants/layout';

import { Button } from './Button';
import { ScreenFooter } from './ScreenFooter';
import { ScrollContent } from './ScrollContent';
import { StackScreen, type StackScreenProps } from './StackScreen';

interface FormScreenProps extends Pick<StackScreenProps, 'title' | 'actions' | 'children'> {
    /** Defaults to "Save". */
    submitLabel?: string;
    isSubmitting?: boolean;
    onSubmit: () => void;
}

/** A full-screen form whose submit button stays above the keyboard. Pair it with `useDiscardGuard`. */
export function FormScreen({ title, actions, submitLabel, isSubmitting, onSubmit, children }: FormScreenProps) {
    const { t } = useTranslation();
    return (
        <StackScreen
            title={title}
            leaveControl="close"
            actions={actions}
            footer={
                <ScreenFooter>
                    <Button
                        label={submitLabel ?? t('common.save')}
                        isDisabled={isSubmitting}
                        onPress={onSubmit}
                    />
                </ScreenFooter>
            }
        >
            <ScrollContent maxWidth={sizes.maxFormWidth}>{children}</ScrollContent>
        </StackScreen>
    );
}
