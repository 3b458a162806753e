import { type RepeatPattern, WORKING_WEEKDAYS } from '@/domain/events/recurrence/repeatPattern';
import type { Day } from '@/schemas/fields';

import type { TextSpan } from './parseQuickAddLine';

/** Without `weekdays`, a weekly repeat falls on the weekday of its start. */
export type QuickAddRepeat = Pick<RepeatPattern, 'frequency' | 'interval'> & { weekdays?: number[]; lastDay?: Day };

/** From Monday. */
const weekdayPatterns = [
    'mon(day)?',
    'tue(s|sday)?',
    'wed(nesday)?',
    'thu(rs|rsday)?',
    'fri(day)?',
    'sat(urday)?',
    'sun(day)?'
];
const WEEKDAY = `(?:${weekdayPatterns.join('|')})\\b`;
const WEEKDAY_LIST = `${WEEKDAY}(?:(?:,|,? and| &) ${WEEKDAY})*`;
const REPEAT_PHRASE = new RegExp(
    `\\bevery (other |[1-9]\\d? )?(weekday|day|week|month|year|${WEEKDAY_LIST})s?\\b`,
    'i'
);

const frequenciesByUnit: Partial<Record<string, RepeatPattern['frequency']>> = {
    day: 'daily',
    week: 'weekly',
    month: 'monthly',
    year: 'yearly'
};

function listNamedWeekdays(unit: string): number[] {
    if (unit === 'weekday') {
        return WORKING_WEEKDAYS;
    }
    return weekdayPatterns.flatMap((pattern, index) => (new RegExp(pattern).test(unit) ? [index + 1] : []));
}

/** Finds a phrase such as "every 2 weeks" or "every Monday and Thursday" in `line`. */
export function findRepeatPhrase(line: string): { span: TextSpan; repeat: QuickAddRepeat } | null {
    const match = REPEAT_PHRASE.exec(line);
    if (!match) {
        return null;
    }
    const [phrase, countText = '1', unitText = ''] = match;
    const unit = unitText.toLowerCase();
    const interval = /other/i.test(countText) ? 2 : Number(countText);
    const frequency = frequenciesByUnit[unit];
    return {
        span: { start: match.index, end: match.index + phrase.length },
        repeat: frequency
            ? { frequency, interval }
            : { frequency: 'weekly', interval, weekdays: listNamedWeekdays(unit) }
    };
}
