import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionAction } from '@/components/ui/SectionAction';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { listExcerptsOnThisDay } from '@/database/diary/diaryEntryRepository';
import { diaryEntryTable } from '@/database/diary/diaryEntryTable';
import { getYear } from '@/domain/dates/months';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { Day } from '@/schemas/fields';

import { DiaryExcerptCard } from './DiaryExcerptCard';

/** The entries written on the date of `day` in earlier years. */
export function OnThisDay({ day }: { day: Day }) {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const entries = useDatabaseQuery({
        queryKey: ['diaryOnThisDay', day],
        tables: [diaryEntryTable],
        query: (orm) => listExcerptsOnThisDay(orm, day)
    });

    if (!entries?.length) {
        return null;
    }
    const visibleEntries = isExpanded ? entries : entries.slice(0, 1);
    return (
        <>
            {visibleEntries.length < entries.length ? (
                <SectionAction
                    title={t('diary.onThisDay')}
                    label={t('common.showMore')}
                    onPress={() => setIsExpanded(true)}
                />
            ) : (
                <SectionTitle title={t('diary.onThisDay')} />
            )}
            {visibleEntries.map((entry) => (
                <DiaryExcerptCard
                    key={entry.day}
                    entry={entry}
                    detail={t('diary.yearsAgo', { count: getYear(day) - getYear(entry.day) })}
                />
            ))}
        </>
    );
}
