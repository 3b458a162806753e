import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailPane } from '@/components/ui/DetailPane';
import { IconButton } from '@/components/ui/IconButton';
import { formatLongDay } from '@/domain/dates/dateLabels';
import { useToday } from '@/hooks/useClock';

import { DayPager, type DayPagerProps } from './DayPager';

/** The Day page beside the calendar. */
export function DayPane({ day, segment, onDayChange, onSegmentChange }: DayPagerProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();

    return (
        <DetailPane
            title={formatLongDay(day, today)}
            actions={
                <IconButton
                    icon="maximize-2"
                    label={t('calendar.day.expand')}
                    onPress={() => navigation.navigate('Day', { day, segment })}
                />
            }
        >
            <DayPager
                day={day}
                segment={segment}
                onDayChange={onDayChange}
                onSegmentChange={onSegmentChange}
            />
        </DetailPane>
    );
}
