export const events = {
    title: 'Event',
    new: 'New event',
    edit: 'Edit event',
    delete: 'Delete event',
    deleted: 'Event deleted',
    fields: {
        title: 'Title',
        allDay: 'All day',
        starts: 'Starts',
        ends: 'Ends',
        startDay: 'Start date',
        startTime: 'Start time',
        endDay: 'End date',
        endTime: 'End time',
        location: 'Location',
        notes: 'Notes'
    },
    dayAndTime: '{{day}}, {{time}}',
    timeZoneNotice: 'Times are in the event’s time zone, {{timeZone}}.'
} as const;
