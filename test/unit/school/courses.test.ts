import { formatAttendanceRate, summarizeAttendance } from '@/domain/school/attendanceRate';
import { calculateTotalCredits } from '@/domain/school/courses';
import { findOverlappingPeriod } from '@/domain/school/periods';
import type { AttendanceStatus } from '@/schemas/school/attendance';
import type { Period } from '@/schemas/school/period';

import { buildPeriod } from '../../support/schoolBuilders';

describe('the attendance rate', () => {
    function formatRate(statuses: AttendanceStatus[]): string {
        return formatAttendanceRate(summarizeAttendance(statuses.map((status) => ({ status }))).rate);
    }

    it('counts present and late as attended', () => {
        expect(formatRate(['present', 'late', 'absent'])).toBe('67%');
    });

    it('leaves excused records out of the denominator', () => {
        expect(formatRate(['present', 'absent', 'excused', 'excused'])).toBe('50%');
    });

    it('is a dash when every record is excused', () => {
        expect(formatRate(['excused'])).toBe('–');
    });
});

it('counts the credits of a course once, ignoring letter case', () => {
    const periods = [
        buildPeriod({ subject: 'Calculus', credits: null }),
        buildPeriod({ subject: 'Calculus', credits: 4 }),
        buildPeriod({ subject: 'calculus', credits: 4 }),
        buildPeriod({ subject: 'Physics', credits: 2.5 })
    ];

    expect(calculateTotalCredits(periods)).toBe(6.5);
});

describe('a double period in week A', () => {
    const doublePeriod = buildPeriod({ slotCount: 2, endTime: '10:50', weekPattern: 'A' });

    it.each<[string, Partial<Period>]>([
        ['in its second slot', { slot: 2, startTime: '12:00', endTime: '12:50' }],
        ['whose own times reach into it', { slot: 3, startTime: '10:45', endTime: '11:30' }]
    ])('overlaps a period %s', (_description, fields) => {
        expect(findOverlappingPeriod(buildPeriod(fields), [doublePeriod])).toBe(doublePeriod);
    });

    it.each<[string, Partial<Period>]>([
        ['a period that starts as it ends', { slot: 3, startTime: '10:50', endTime: '11:40' }],
        ['a period in week B', { weekPattern: 'B' }],
        ['a period on another day', { weekday: 5 }],
        ['itself', { id: doublePeriod.id }]
    ])('does not overlap %s', (_description, fields) => {
        expect(findOverlappingPeriod(buildPeriod(fields), [doublePeriod])).toBeUndefined();
    });
});
