export const externalCalendars = {
    settingsTitle: 'Calendar accounts',
    title: 'Calendars',
    calendar: 'Calendar',
    defaultCalendar: 'New events go to',
    showCalendar: 'Show in Fernday',
    hidden: 'Hidden',
    readOnly: 'Read-only',
    readOnlyEvent: 'This event can only be changed where it was made.',
    pendingEvent: 'Waiting to be sent to {{calendar}}.',
    fixedTiming: 'To change the times of a repeating event, use your phone’s calendar app.',
    unsupportedRule: 'This calendar cannot store that repeat. Choose a simpler one or another calendar.',
    deleteTitle: 'Delete this event?',
    deleteMessage: 'It will also be deleted from {{calendar}}.',
    device: { title: 'Device calendars' },
    google: {
        title: 'Google',
        connect: 'Connect',
        reconnect: 'Reconnect Google',
        disconnect: 'Disconnect',
        connecting: 'Connecting…',
        statuses: {
            off: 'See and edit your Google events',
            connected: 'Connected',
            unreachable: 'Offline. Showing saved events',
            unauthorized: 'Showing saved events'
        },
        notice: 'Google events may be out of date.',
        connectFailed: 'Google could not be reached. Check your connection and try again.',
        scopesMissing: 'Fernday needs both calendar permissions. Connect again and leave both ticked.',
        disconnectTitle: 'Disconnect Google?',
        disconnectMessage:
            'Google events leave Fernday and stay in Google. Anything not sent yet is kept as a Fernday event.'
    },
    rejected: {
        notice_one: 'A calendar refused 1 change.',
        notice_other: 'A calendar refused {{count}} changes.',
        review: 'Review',
        title: 'Refused changes',
        reasons: {
            create: 'It could not be added.',
            update: 'It could not be changed. It may be deleted or read-only.',
            delete: 'It could not be deleted.'
        },
        retry: 'Try again',
        keep: 'Keep as a Fernday event',
        discard: 'Discard the change'
    }
} as const;
