import { useDeferredValue } from 'react';

import { DayTasks } from '@/components/tasks/DayTasks';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getMonth } from '@/domain/dates/months';
import { selectItemsInRange, useMonthPlans } from '@/hooks/calendar/useMonthPlans';
import type { Day } from '@/schemas/fields';

import { DayEvents } from './DayEvents';
import { DayRecords } from './DayRecords';

/** Everything about one day. `day` is read once, so give the component a `key` that identifies it. */
export function DayOverview({ day }: { day: Day }) {
    const plans = useMonthPlans(getMonth(day));
    // The records load after the plans are on screen, and appear below them, so nothing moves.
    const hasShownPlans = useDeferredValue(plans !== undefined, false);

    if (!plans) {
        return null;
    }
    return (
        <ScrollContent>
            <DayEvents
                day={day}
                items={selectItemsInRange(plans, { firstDay: day, lastDay: day })}
            />
            <DayTasks
                day={day}
                tasks={plans.tasks.filter((task) => task.day === day)}
                assignments={plans.assignments.filter(({ due }) => due === day)}
            />
            {hasShownPlans && <DayRecords day={day} />}
        </ScrollContent>
    );
}
