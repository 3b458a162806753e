export const sync = {
    title: 'Account and sync',
    syncNow: 'Sync now',
    status: {
        unavailable: 'Sync is not available',
        signedOut: 'Sign in to sync and share',
        expired: 'Sign in again',
        syncing: 'Syncing…',
        offline: 'You are offline',
        failed: 'Sync did not finish',
        rejected: 'Some items did not sync',
        waiting: 'Sending your changes',
        downloading: 'Fetching photos and handwriting',
        synced: 'Everything is synced'
    },
    detail: {
        unavailable: 'This copy of Fernday keeps everything on this device',
        signedOut: 'Free, on all your devices',
        expired: 'Everything is still on this device',
        checking: 'Checking for changes',
        upload: 'Sending · {{percentage}}%',
        download: 'Receiving · {{percentage}}%',
        retrying: 'Fernday will try again by itself',
        waiting_one: '{{count}} change waiting',
        waiting_other: '{{count, number}} changes waiting',
        files_one: '{{count}} file to come',
        files_other: '{{count, number}} files to come',
        rejected_one: '{{count}} item is only on this device',
        rejected_other: '{{count, number}} items are only on this device'
    },
    lastSync: {
        never: 'Not synced yet',
        justNow: 'Last sync just now',
        minutes_one: 'Last sync {{count}} minute ago',
        minutes_other: 'Last sync {{count}} minutes ago',
        hours_one: 'Last sync {{count}} hour ago',
        hours_other: 'Last sync {{count}} hours ago',
        days_one: 'Last sync {{count}} day ago',
        days_other: 'Last sync {{count}} days ago'
    },
    conflictHint:
        'If you change the same text on two devices, both versions are kept. Look for a conflict copy in Notes.',
    rejections: {
        title: 'Not synced',
        item: 'Item',
        photo: 'Photo',
        handwriting: 'Handwriting',
        too_large: 'These are too large to sync. They are safe on this device.',
        storage_full: 'Your account is full. Delete what you no longer need, then sync again.',
        other: 'The server did not accept these. They are safe on this device.'
    },
    signIn: {
        title: 'Sign in',
        done: 'You are signed in',
        email: {
            title: 'Sync and share',
            message: 'Enter your email and we will send you a code. There is no password, and sync is free.',
            label: 'Email',
            invalid: 'Enter an email address, like name@example.com.',
            submit: 'Send code',
            hint: 'What is already on this device stays, and is added to your account.'
        },
        code: {
            title: 'Check your email',
            message: 'Enter the 8-digit code that we sent to {{email}}.',
            label: 'Sign-in code',
            submit: 'Continue',
            resend: 'Send a new code',
            resendCountdown: 'Send a new code in {{seconds}} s',
            resent: 'A new code is on its way',
            changeEmail: 'Use a different email'
        },
        name: {
            title: 'What is your name?',
            message: 'The people you connect with see it beside what you share.',
            submit: 'Finish'
        },
        otherAccount: {
            title: 'This device holds another account’s planner',
            message: 'Do you want to add it to {{email}}, or remove it from this device first?',
            add: 'Add it to this account',
            remove: 'Remove it from this device',
            confirmTitle: 'Remove it from this device?',
            confirmMessage: 'Anything that is not stored in the other account, or in an export, is lost for good.',
            confirm: 'Remove'
        }
    },
    account: {
        displayName: 'Display name',
        invalidName: 'Enter a name of up to {{limit}} characters.',
        rename: 'Change your name'
    },
    signOut: {
        label: 'Sign out',
        title: 'Sign out?',
        message: 'Your planner stays on this device and stops syncing. What others share with you is removed from it.',
        unsynced_one: '{{count}} change has not synced yet.',
        unsynced_other: '{{count, number}} changes have not synced yet.',
        done: 'Signed out'
    },
    deleteAccount: {
        label: 'Delete sharing account',
        title: 'Delete your sharing account?',
        message:
            'This deletes your connections, everything you share, and your synced planner, photos and handwriting from the server. It cannot be undone. This device keeps its own copy.',
        confirm: 'Delete account',
        inProgress: 'Saving everything to this device first…',
        done: 'Your account has been deleted'
    },
    errors: {
        unreachable: 'Fernday cannot be reached. Check your connection and try again.',
        wrong_code: 'That code is not right. Check the latest email.',
        expired_code: 'That code has expired. Send a new one.',
        rate_limited: 'Too many attempts. Wait a while, then try again.',
        mail_unavailable: 'The email could not be sent. Check the address and try again.',
        not_found: 'That is no longer available.',
        unauthorized: 'Sign in again first.',
        unknown_invite_code: 'Nobody has that code. Check it and try again.',
        own_invite_code: 'That is your own code. Enter the other person’s.'
    },
    conflictCopy: {
        title: '{{title}} (conflict copy)',
        untitledNote: 'Untitled note',
        diaryEntry: 'Diary, {{date}}',
        dayPage: 'Day page, {{date}}'
    }
} as const;
