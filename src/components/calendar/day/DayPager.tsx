import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ListColumn } from '@/components/ui/ListColumn';
import { Pager } from '@/components/ui/Pager';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { daySequence } from '@/domain/calendar/calendarPeriods';
import type { Day } from '@/schemas/fields';

import { DayOverview } from './DayOverview';
import { DayPageEditor } from './DayPageEditor';

const segments = ['overview', 'page'] as const;

export type DaySegment = (typeof segments)[number];

export interface DayPagerProps {
    day: Day;
    segment: DaySegment;
    onDayChange: (day: Day) => void;
    onSegmentChange: (segment: DaySegment) => void;
}

/** The two segments of the Day page. Only the overview swipes, because a swipe on the page selects text or draws. */
export function DayPager({ day, segment, onDayChange, onSegmentChange }: DayPagerProps) {
    const { t } = useTranslation();

    function handlePageChange(pageIndex: number) {
        // Otherwise typing would continue in the previous day's diary.
        Keyboard.dismiss();
        onDayChange(daySequence.getFirstDay(pageIndex));
    }

    return (
        <>
            <ListColumn style={styles.segments}>
                <SegmentedControl
                    label={t('calendar.day.sections')}
                    options={segments.map((value) => ({ value, label: t(`calendar.day.${value}`) }))}
                    value={segment}
                    onChange={onSegmentChange}
                />
            </ListColumn>
            {segment === 'page' ? (
                <DayPageEditor
                    key={day}
                    day={day}
                />
            ) : (
                <Pager
                    pageIndex={daySequence.getIndex(day)}
                    onPageChange={handlePageChange}
                    renderPage={(pageIndex) => <DayOverview day={daySequence.getFirstDay(pageIndex)} />}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ segments: { paddingBottom: 6 } });
