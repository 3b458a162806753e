import isEqual from 'lodash/isEqual';

import { formatDate, formatWeekday } from '@/domain/dates/dateLabels';
import { getDayOfMonth, getWeekday } from '@/domain/dates/days';
import { i18n } from '@/lib/i18n';
import type { Day } from '@/schemas/fields';

import {
    getWeekOfMonth,
    type MonthlyMode,
    parsePattern,
    type RepeatPattern,
    type RuleAnchor,
    WORKING_WEEKDAYS
} from './repeatPattern';

/** "on day 14", "on the second Thursday" or "on the last day". */
export function describeMonthlyMode(mode: MonthlyMode, startDay: Day): string {
    if (mode === 'date' || mode === 'lastDay') {
        return i18n.t(`events.repeat.monthlyModes.${mode}`, { dayOfMonth: getDayOfMonth(startDay) });
    }
    const ordinal =
        mode === 'weekday'
            ? (['first', 'second', 'third', 'fourth'] as const)[getWeekOfMonth(startDay) - 1]
            : undefined;
    return i18n.t('events.repeat.monthlyModes.weekday', {
        position: i18n.t(`events.repeat.ordinals.${ordinal ?? 'last'}`),
        weekday: formatWeekday(getWeekday(startDay))
    });
}

function describeCycle({ frequency, interval, weekdays, monthlyMode }: RepeatPattern, startDay: Day): string {
    const cycle = i18n.t(`events.repeat.every.${frequency}`, { count: interval });
    if (frequency === 'monthly') {
        return i18n.t('events.repeat.monthly', { cycle, day: describeMonthlyMode(monthlyMode, startDay) });
    }
    if (frequency !== 'weekly') {
        return cycle;
    }
    if (interval === 1 && isEqual(weekdays, WORKING_WEEKDAYS)) {
        return i18n.t('events.repeat.everyWeekday');
    }
    const names = weekdays.map((weekday) => formatWeekday(weekday, weekdays.length > 1 ? 'short' : 'long'));
    return i18n.t('events.repeat.weekly', { cycle, weekdays: names.join(', ') });
}

/** Summarises a rule in words, such as "Every 2 weeks on Thursday, 6 times". */
export function describeRule(rule: string | null, anchor: RuleAnchor): string {
    const pattern = rule && parsePattern(rule, anchor);
    if (!pattern) {
        return i18n.t(rule ? 'events.repeat.imported' : 'events.repeat.never');
    }
    const summary = describeCycle(pattern, anchor.startDay);
    if (pattern.lastDay) {
        return i18n.t('events.repeat.until', { summary, day: formatDate(pattern.lastDay, anchor.startDay) });
    }
    return pattern.count ? i18n.t('events.repeat.times', { summary, count: pattern.count }) : summary;
}
