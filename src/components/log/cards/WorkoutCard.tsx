import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { DAYS_PER_WEEK } from '@/constants/time';
import { formatDuration, formatShortDay } from '@/domain/dates/dateLabels';
import { isDayInRange } from '@/domain/dates/days';
import { getWindowRange } from '@/domain/log/statistics';
import { useLogColor } from '@/hooks/log/useLogColor';
import { useRecentEntries } from '@/hooks/log/useLogEntries';
import { useToday } from '@/hooks/useClock';
import { joinDetails } from '@/lib/joinDetails';
import type { Day } from '@/schemas/fields';
import type { LogEntryOf } from '@/schemas/log/logEntry';

import { logTypeIcons } from '../logTypeIcons';

export function WorkoutCard({ day, onPress }: { day: Day; onPress: () => void }) {
    const { t } = useTranslation();
    const today = useToday();
    const color = useLogColor('workout');
    const workouts = useRecentEntries('workout', day);

    function describeWorkouts(recentWorkouts: LogEntryOf<'workout'>[]): string {
        const week = getWindowRange(day, DAYS_PER_WEEK);
        const weekWorkouts = recentWorkouts.filter((workout) => isDayInRange(workout.day, week));
        if (weekWorkouts.length > 0) {
            const totalMinutes = sumBy(weekWorkouts, 'durationMin');
            return joinDetails(
                t('log.cards.workoutWeek', { count: weekWorkouts.length }),
                formatDuration(totalMinutes)
            );
        }
        const latest = recentWorkouts.at(-1);
        return latest
            ? joinDetails(t(`log.workoutKinds.${latest.workoutKind}`), formatShortDay(latest.day, today))
            : t('log.prompts.workout');
    }

    return (
        <RowCard>
            <ListRow
                icon={logTypeIcons.workout}
                iconColor={color}
                title={t('log.types.workout')}
                subtitle={workouts && describeWorkouts(workouts)}
                onPress={onPress}
            />
        </RowCard>
    );
}
