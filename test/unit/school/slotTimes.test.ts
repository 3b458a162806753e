import { changeSlotTime, resizeSlotTimes } from '@/domain/school/slotTimes';
import { timetableSchema } from '@/schemas/school/timetable';

import { buildTimetable } from '../../support/schoolBuilders';

const slotTimes = [
    { startTime: '09:00', endTime: '09:50' },
    { startTime: '10:10', endTime: '11:00' }
];

it('appends a slot with the length and spacing of the last one', () => {
    expect(resizeSlotTimes(slotTimes, 3)[2]).toEqual({ startTime: '11:20', endTime: '12:10' });
});

it('moves later slots with a new start', () => {
    expect(changeSlotTime(slotTimes, 0, 'startTime', '08:30')).toEqual([
        { startTime: '08:30', endTime: '09:20' },
        { startTime: '09:40', endTime: '10:30' }
    ]);
});

it('resizes later slots with a new end', () => {
    expect(changeSlotTime(slotTimes, 0, 'endTime', '10:30')).toEqual([
        { startTime: '09:00', endTime: '10:30' },
        { startTime: '10:50', endTime: '12:20' }
    ]);
});

it('changes only the edited time when later slots would pass midnight', () => {
    expect(changeSlotTime(slotTimes, 0, 'startTime', '23:00')).toEqual([
        { startTime: '23:00', endTime: '09:50' },
        { startTime: '10:10', endTime: '11:00' }
    ]);
});

it('refuses a slot that starts before the previous one ends', () => {
    const timetable = buildTimetable({
        periodsPerDay: 2,
        slotTimes: changeSlotTime(slotTimes, 1, 'startTime', '09:40')
    });

    expect(timetableSchema.safeParse(timetable).error?.issues[0]?.message).toBe('This starts before period 1 ends.');
});
