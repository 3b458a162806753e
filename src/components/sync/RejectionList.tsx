import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { listRejections, syncBacklogTables } from '@/database/sync/syncBacklogRepository';
import { formatLongDay } from '@/domain/dates/dateLabels';
import type { RecordData } from '@/domain/sync/RecordVersion';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useToday } from '@/hooks/useClock';
import { type Day, daySchema, titleSchema } from '@/schemas/fields';

/** A full account can refuse thousands of items, all for one reason; the status row gives the total. */
const MAX_LISTED_COUNT = 5;

function findRecordTitle(data: RecordData | null): string | undefined {
    return titleSchema.safeParse(data?.title ?? data?.name ?? data?.subject).data;
}

function formatRecordDay(data: RecordData | null, today: Day): string | undefined {
    const day = daySchema.safeParse(data?.day).data;
    return day && formatLongDay(day, today);
}

export function RejectionList() {
    const { t } = useTranslation();
    const today = useToday();
    const { records = [], files = [] } =
        useDatabaseQuery({
            queryKey: ['syncRejections'],
            tables: syncBacklogTables,
            query: (orm) => listRejections(orm, MAX_LISTED_COUNT)
        }) ?? {};
    const fileRows = files.map(({ key, data, rejection }) => ({
        key,
        data,
        rejection,
        title: t(key.endsWith('.jpg') ? 'sync.rejections.photo' : 'sync.rejections.handwriting')
    }));
    const recordRows = records.map(({ id, data, rejection }) => ({
        key: id,
        data,
        rejection,
        title: findRecordTitle(data)
    }));
    // A record and its files are one item to the user.
    const rows = uniqBy([...fileRows, ...recordRows], ({ key, data }) => data?.id ?? key);
    if (rows.length === 0) {
        return null;
    }
    return (
        <>
            <SectionTitle title={t('sync.rejections.title')} />
            {Object.entries(groupBy(rows, 'rejection')).map(([code, rowsWithCode]) => (
                <Fragment key={code}>
                    <Notice
                        isError
                        text={t(`sync.rejections.${code === 'too_large' || code === 'storage_full' ? code : 'other'}`)}
                    />
                    <RowCard>
                        {rowsWithCode.map(({ key, title, data }) => (
                            <ListRow
                                key={key}
                                icon="cloud-off"
                                title={title ?? t('sync.rejections.item')}
                                subtitle={formatRecordDay(data, today)}
                            />
                        ))}
                    </RowCard>
                </Fragment>
            ))}
        </>
    );
}
