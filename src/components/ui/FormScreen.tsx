import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Button } from './Button';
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
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <StackScreen
            title={title}
            leaveControl="close"
            actions={actions}
            footer={
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
                        <Button
                            label={submitLabel ?? t('common.save')}
                            isDisabled={isSubmitting}
                            onPress={onSubmit}
                        />
                    </View>
                </KeyboardStickyView>
            }
        >
            <ScrollContent maxWidth={sizes.maxFormWidth}>{children}</ScrollContent>
        </StackScreen>
    );
}

const useStyles = createThemedStyles((colors) => ({
    footer: {
        width: '100%',
        maxWidth: sizes.maxFormWidth,
        alignSelf: 'center',
        paddingTop: spacing.small,
        paddingHorizontal: spacing.gutter,
        backgroundColor: colors.background
    }
}));
