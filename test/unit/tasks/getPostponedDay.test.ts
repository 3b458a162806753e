import { getPostponedDay } from '@/domain/tasks/getPostponedDay';

it.each([
    ['2027-01-02', '2027-01-15'],
    ['2027-01-14', '2027-01-15'],
    ['2027-01-15', '2027-01-16'],
    ['2027-01-31', '2027-02-01']
])('on 14 January, postpones a task of %s to %s', (taskDay, expectedDay) => {
    expect(getPostponedDay(taskDay, '2027-01-14')).toBe(expectedDay);
});
