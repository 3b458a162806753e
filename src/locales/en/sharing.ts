export const sharing = {
    title: 'Connections',
    titleWithRequests_one: 'Connections · {{count}} request',
    titleWithRequests_other: 'Connections · {{count}} requests',
    tag: 'Shared',
    sharedWithMe: 'Shared with me',
    sharedBy: 'Shared by {{name}}',
    readOnly: 'Only {{name}} can change this.',
    offline: 'Fernday cannot be reached, so this may be out of date.',
    expired: 'Sign in again to keep sharing.',
    loading: 'Loading your connections',
    signedOut: {
        title: 'Share with people you choose',
        message:
            'Connect with family and friends to share events and timetables. They see only what you pick, and cannot change it.'
    },
    code: {
        title: 'Your invite code',
        hint: 'Someone who enters it sends you a request to connect.',
        copy: 'Copy',
        copied: 'Invite code copied',
        share: 'Share',
        message: 'Connect with me on Fernday. Open Connections, choose “Invite by code” and enter {{code}}'
    },
    invite: {
        title: 'Invite by code',
        message: 'Ask the other person for the 8-character code on their Connections screen.',
        label: 'Invite code',
        invalid: 'An invite code has 8 letters and digits.',
        submit: 'Send invitation',
        pending: 'Invitation sent to {{name}}',
        accepted: 'You are connected with {{name}}'
    },
    requests: {
        title: 'Requests',
        received: 'Wants to connect',
        sent: 'Waiting for them to accept',
        accept: 'Accept {{name}}',
        decline: 'Decline {{name}}',
        cancel: 'Cancel the invitation to {{name}}'
    },
    people: {
        title: 'People',
        empty: 'Nobody yet',
        emptyHint: 'Send someone your code, or enter theirs.',
        remove: 'Remove {{name}}',
        confirmTitle: 'Remove {{name}}?',
        confirmMessage: 'You will stop seeing each other’s shared events and timetables.',
        confirm: 'Remove'
    },
    items: {
        title: 'Shared by me',
        empty: 'Nothing yet',
        emptyHint: 'Share an event from its page, or a timetable from the School tab.',
        event: 'Event',
        timetable: 'Timetable',
        peers: 'With {{names}}',
        pending: 'With {{names}} · waiting to send',
        rejected: 'Too large to send. Shorten it, or share fewer items.'
    },
    picker: {
        title: 'Share with',
        nobody: 'Nobody',
        peerCount_one: '{{count}} person',
        peerCount_other: '{{count}} people',
        event: 'They see its title, times, place and notes, and cannot change it.',
        timetable: 'They see the classes, never your attendance or assignments, and cannot change them.',
        stop: 'Stop sharing',
        shared: 'Shared with {{names}}',
        stopped: 'No longer shared',
        signedOut: 'Sign in and connect with someone to share with them.',
        noPeers: 'Connect with someone first, then choose them here.',
        openConnections: 'Open Connections'
    }
} as const;
