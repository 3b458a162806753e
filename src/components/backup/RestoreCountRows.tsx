import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { palette } from '@/constants/palette';
import { type RestoreOutcome, restoreOutcomes } from '@/database/backup/restoreRepository';
import { formatNumber } from '@/lib/numbers';
import type { RestoreCounts } from '@/services/backup/restoreBackup';

const outcomeIcons: Record<RestoreOutcome, { icon: IconName; iconColor: string }> = {
    added: { icon: 'plus', iconColor: palette.green },
    updated: { icon: 'refresh-cw', iconColor: palette.blue },
    conflictCopy: { icon: 'copy', iconColor: palette.amber },
    removed: { icon: 'minus', iconColor: palette.red },
    unchanged: { icon: 'check', iconColor: palette.slate },
    deletedSince: { icon: 'rotate-ccw', iconColor: palette.purple }
};

/** One row for each outcome that occurs. */
export function RestoreCountRows({ counts }: { counts: RestoreCounts }) {
    const { t } = useTranslation();
    return restoreOutcomes
        .filter((outcome) => counts[outcome] > 0)
        .map((outcome) => (
            <ListRow
                key={outcome}
                {...outcomeIcons[outcome]}
                title={t(`backup.restore.outcomes.${outcome}`)}
                value={formatNumber(counts[outcome])}
            />
        ));
}
