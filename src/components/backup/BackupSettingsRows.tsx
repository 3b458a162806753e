import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { palette } from '@/constants/palette';

import { EraseRow } from './EraseRow';
import { ExportSheet } from './ExportSheet';
import { RestoreRow } from './RestoreRow';

export function BackupSettingsRows() {
    const { t } = useTranslation();
    const [isExportOpen, setIsExportOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="download"
                iconColor={palette.blue}
                title={t('backup.export.title')}
                onPress={() => setIsExportOpen(true)}
            />
            <RestoreRow />
            <EraseRow />
            {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
        </>
    );
}
