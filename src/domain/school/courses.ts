import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { palette } from '@/constants/palette';
import type { Period } from '@/schemas/school/period';

// A course is the set of periods in one timetable that have the same subject.

function getCourseKey({ subject }: Period): string {
    return subject.toLowerCase();
}

export function listCoursePeriods(periods: Period[], period: Period): Period[] {
    return periods.filter((other) => getCourseKey(other) === getCourseKey(period));
}

/** Returns one period of each course, ordered by subject. */
export function listCourses(periods: Period[]): Period[] {
    return uniqBy(sortBy(periods, getCourseKey, 'credits'), getCourseKey);
}

export function calculateTotalCredits(periods: Period[]): number {
    return sumBy(listCourses(periods), ({ credits }) => credits ?? 0);
}

const courseColors = [
    palette.blue,
    palette.teal,
    palette.amber,
    palette.purple,
    palette.red,
    palette.green,
    palette.slate,
    palette.orange
];

/** Returns the colour that the fewest courses use. */
export function suggestCourseColor(periods: Period[]): string {
    const courseCounts = countBy(listCourses(periods), 'color');
    return minBy(courseColors, (color) => courseCounts[color] ?? 0) ?? palette.blue;
}
