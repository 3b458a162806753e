import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { casual, GB } from 'chrono-node/en';
import compact from 'lodash/compact';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { DAYS_PER_WEEK } from '@/constants/time';
import { addDays, DAY_FORMAT, getWeekday } from '@/domain/dates/days';
import { dayjs } from '@/lib/dayjs';
import type { Day, Time } from '@/schemas/fields';

import { findRepeatPhrase, type QuickAddRepeat } from './findRepeatPhrase';

export interface QuickAddTiming {
    startDay?: Day;
    startTime?: Time;
    endDay?: Day;
    endTime?: Time;
}

/** Character offsets in the line; `end` is exclusive. */
export interface TextSpan {
    start: number;
    end: number;
}

export interface ParsedLine {
    title: string;
    timing: QuickAddTiming;
    repeat?: QuickAddRepeat;
    spans: TextSpan[];
}

interface ParseOptions {
    today: Day;
    isMonthFirst: boolean;
}

/** Without one of these, a match is an ordinary word: "sun cream", "March for science", "film night". */
const UNAMBIGUOUS_DATE =
    /\d|\b(today|tonight|tomorrow|tmrw?|yesterday|noon|midday|midnight|next \w+|in an? \w+|(mon|tues|wednes|thurs|fri|satur|sun)day|(on|this) (mon|tue|wed|thu|fri|sat|sun))/i;
/** Matches that are amounts rather than dates: "for 2 hours", "5 m". */
const DURATION = /^(for |the |a |an )?[\d.]* ?(s|m|h|d|w|y|sec|second|min|minute|hr|hour|day|week|month|year)s?$/i;
const LEADING_PREPOSITION = /\b(on|at|by|from|for|due|until)\s+$/i;
/** These nouns date an item only after a day, as in "Friday night" but not "Film night Friday". */
const DAY_PART_NOUN = /(\S*\s*)\b(morning|afternoon|evening|night|weekend)\b/gi;
const DAY_WORD = /(day|tomorrow|this|next|the)\s+$/i;
/** "At 3" means the afternoon up to this hour. */
const LAST_AFTERNOON_HOUR = 6;

/** Replaces ordinary uses of day part nouns with filler of the same length, so that offsets stay valid. */
function maskOrdinaryNouns(line: string): string {
    return line.replace(DAY_PART_NOUN, (match, previousWord: string, noun: string) =>
        DAY_WORD.test(previousWord) ? match : previousWord + 'x'.repeat(noun.length)
    );
}

function isIntendedDate({ index, text, start }: ParsedResult, line: string): boolean {
    const followingText = line.slice(index + text.length);
    const isPossessive = /^['’]s\b/.test(followingText);
    const isQuantity = /^at \d+$/i.test(text) && /^ (?!(at|in|on|to|for|with)\b)[a-z]/i.test(followingText);
    const isYearWithoutDay = start.isCertain('year') && !start.isCertain('day') && !/\b(next|in)\b/i.test(text);
    return UNAMBIGUOUS_DATE.test(text) && !(DURATION.test(text) || isPossessive || isQuantity || isYearWithoutDay);
}

function readDay(components: ParsedComponents): Day {
    return dayjs(components.date()).format(DAY_FORMAT);
}

function readTime(components: ParsedComponents, text: string): Time | undefined {
    if (!components.isCertain('hour') && !/noon|midday|midnight/i.test(text.replace(/afternoon/gi, ''))) {
        return undefined;
    }
    const time = dayjs(components.date());
    const isAfternoon =
        !components.isCertain('meridiem') &&
        time.hour() > 0 &&
        time.hour() <= LAST_AFTERNOON_HOUR &&
        !/\b0\d[:.]/.test(text);
    return time.add(isAfternoon ? 12 : 0, 'hour').format('HH:mm');
}

function readTiming({ start, end, text }: ParsedResult): QuickAddTiming {
    const hasDay = (['day', 'weekday', 'month', 'year'] as const).some((component) => start.isCertain(component));
    return {
        startDay: hasDay ? readDay(start) : undefined,
        startTime: readTime(start, text),
        endDay: hasDay && end ? readDay(end) : undefined,
        endTime: end ? readTime(end, text) : undefined
    };
}

function getSpan({ index, text }: ParsedResult, line: string): TextSpan {
    const prepositionLength = LEADING_PREPOSITION.exec(line.slice(0, index))?.[0].length ?? 0;
    return { start: index - prepositionLength, end: index + text.length };
}

function removeSpans(line: string, spans: TextSpan[]): string {
    const keptParts = [
        ...spans.map(({ start }, index) => line.slice(spans[index - 1]?.end, start)),
        line.slice(spans.at(-1)?.end)
    ];
    return keptParts
        .join(' ')
        .replace(/\s+/g, ' ')
        .replace(/^[ ,]+|[ ,]+$/g, '');
}

function findTiming(line: string, { today, isMonthFirst }: ParseOptions) {
    const parser = isMonthFirst ? casual : GB;
    const results = parser
        .parse(maskOrdinaryNouns(line), dayjs(today).toDate(), { forwardDate: true })
        .filter((result) => isIntendedDate(result, line));

    const timing: QuickAddTiming = {};
    const spans: TextSpan[] = [];
    // The last day and the last time count; earlier ones, as in "Move Monday call to Friday", stay in the title.
    for (const result of results.reverse()) {
        const { startDay, startTime, endDay, endTime } = readTiming(result);
        if ((startDay && timing.startDay) || (startTime && timing.startTime)) {
            continue;
        }
        Object.assign(timing, startDay && { startDay, endDay }, startTime && { startTime, endTime });
        spans.push(getSpan(result, line));
    }
    return { timing, spans };
}

/** In a line that repeats, the day after "until", or the end of a range of days, is the last day of the series. */
function resolveSeries(
    { startDay, endDay, ...times }: QuickAddTiming,
    repeat: QuickAddRepeat,
    hasUntil: boolean,
    today: Day
) {
    const [firstDay, lastDay] = hasUntil ? [undefined, startDay] : [startDay, endDay === startDay ? undefined : endDay];
    const firstWeek = range(DAYS_PER_WEEK).map((offset) => addDays(firstDay ?? today, offset));
    const firstNamedDay = firstWeek.find((day) => repeat.weekdays?.includes(getWeekday(day)));
    return { timing: { ...times, startDay: firstNamedDay ?? firstDay }, repeat: { ...repeat, lastDay } };
}

/** Splits a line such as "Choir every Tuesday 7pm" into a title, a timing, a repeat and the spans that gave them. */
export function parseQuickAddLine(line: string, options: ParseOptions): ParsedLine {
    const { span: repeatSpan, repeat } = findRepeatPhrase(line) ?? {};
    const maskedLine = repeatSpan
        ? line.slice(0, repeatSpan.start).padEnd(repeatSpan.end, '#') + line.slice(repeatSpan.end)
        : line;
    const { timing, spans: timingSpans } = findTiming(maskedLine, options);

    const spans = sortBy(compact([repeatSpan, ...timingSpans]), 'start');
    const hasUntil = timingSpans.some(({ start }) => /^until\b/i.test(line.slice(start)));
    return {
        title: removeSpans(line, spans),
        spans,
        ...(repeat ? resolveSeries(timing, repeat, hasUntil, options.today) : { timing })
    };
}
