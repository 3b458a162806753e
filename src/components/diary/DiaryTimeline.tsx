import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListColumn } from '@/components/ui/ListColumn';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { palette } from '@/constants/palette';
import { listDiaryExcerpts } from '@/database/diary/diaryEntryRepository';
import { diaryEntryTable } from '@/database/diary/diaryEntryTable';
import { formatMonth } from '@/domain/dates/dateLabels';
import { getMonth } from '@/domain/dates/months';
import { usePagedQuery } from '@/hooks/records/usePagedQuery';
import { useToday } from '@/hooks/useClock';

import { DiaryExcerptCard } from './DiaryExcerptCard';
import { OnThisDay } from './OnThisDay';

const PAGE_SIZE = 30;
const INITIAL_ENTRY_COUNT = 5;

export function DiaryTimeline({ onWriteToday }: { onWriteToday: () => void }) {
    const { t } = useTranslation();
    const today = useToday();
    const { items: entries, loadMore } = usePagedQuery({
        queryKey: ['diaryTimeline'],
        tables: [diaryEntryTable],
        pageSize: PAGE_SIZE,
        query: listDiaryExcerpts
    });

    if (entries?.length === 0) {
        return (
            <EmptyState
                icon="book"
                iconColor={palette.amber}
                title={t('diary.empty.title')}
                message={t('diary.empty.message')}
                action={{ label: t('diary.empty.action'), icon: 'edit-2', onPress: onWriteToday }}
            />
        );
    }
    return (
        <ScreenList
            data={entries}
            initialNumToRender={INITIAL_ENTRY_COUNT}
            keyExtractor={({ day }) => day}
            ListHeaderComponent={
                <ListColumn>
                    <OnThisDay day={today} />
                </ListColumn>
            }
            renderItem={({ item: entry, index }) => {
                const month = getMonth(entry.day);
                const isFirstOfMonth = !entries?.[index - 1]?.day.startsWith(month);
                return (
                    <ListColumn>
                        {isFirstOfMonth && <SectionTitle title={formatMonth(month)} />}
                        <DiaryExcerptCard entry={entry} />
                    </ListColumn>
                );
            }}
            onEndReached={loadMore}
        />
    );
}
