import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { palette } from '@/constants/palette';
import { useRunAction } from '@/hooks/ui/useRunAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import { exportIcsFile } from '@/services/events/icsTransfer';

export function IcsSettingsRows() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const services = useAppServices();
    const showToast = useShowToast();
    const runAction = useRunAction();

    async function exportEvents() {
        if ((await exportIcsFile(services)) === 0) {
            showToast({ text: t('events.export.empty') });
        }
    }

    return (
        <>
            <ListRow
                icon="download"
                iconColor={palette.teal}
                title={t('events.import.title')}
                value={t('events.fileType')}
                onPress={() => navigation.navigate('ImportEvents')}
            />
            <ListRow
                icon="upload"
                iconColor={palette.slate}
                title={t('events.export.title')}
                value={t('events.fileType')}
                onPress={() => runAction('Exporting events', exportEvents)}
            />
        </>
    );
}
