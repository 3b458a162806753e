import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { palette } from '@/constants/palette';
import { formatLongDay } from '@/domain/dates/dateLabels';
import { convertInstantToLocal } from '@/domain/dates/timeZones';
import { useTimeZone, useToday } from '@/hooks/useClock';
import type { Instant } from '@/schemas/fields';
import type { RestoreCounts } from '@/services/backup/restoreBackup';

import { RestoreCountRows } from './RestoreCountRows';

interface RestorePreviewProps {
    exportedAt: Instant;
    counts: RestoreCounts;
    onRestore: (revivesDeleted: boolean) => void;
    onCancel: () => void;
}

export function RestorePreview({ exportedAt, counts, onRestore, onCancel }: RestorePreviewProps) {
    const { t } = useTranslation();
    const date = formatLongDay(convertInstantToLocal(exportedAt, useTimeZone()).day, useToday());
    const [revivesDeleted, setRevivesDeleted] = useState(false);
    return (
        <>
            <Text tone="textMuted">{t('backup.restore.source', { date })}</Text>
            <RowCard>
                <RestoreCountRows counts={{ ...counts, deletedSince: 0 }} />
                {counts.deletedSince > 0 && (
                    <SwitchRow
                        icon="rotate-ccw"
                        iconColor={palette.purple}
                        title={t('backup.restore.revive', { count: counts.deletedSince })}
                        subtitle={t('backup.restore.reviveDetail')}
                        value={revivesDeleted}
                        onChange={setRevivesDeleted}
                    />
                )}
            </RowCard>
            <ButtonRow>
                <Button
                    variant="secondary"
                    label={t('common.cancel')}
                    onPress={onCancel}
                />
                <Button
                    label={t('backup.restore.start')}
                    onPress={() => onRestore(revivesDeleted)}
                />
            </ButtonRow>
        </>
    );
}
