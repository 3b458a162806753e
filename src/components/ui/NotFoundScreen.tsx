import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { StackScreen } from './StackScreen';

/** Shown for a link whose record is deleted or whose parameters are invalid. */
export function NotFoundScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <StackScreen>
            <EmptyState
                icon="compass"
                title={t('common.errors.notFound.title')}
                message={t('common.errors.notFound.message')}
                action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
            />
        </StackScreen>
    );
}
