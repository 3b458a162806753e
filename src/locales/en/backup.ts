export const backup = {
    export: {
        title: 'Export data',
        message: 'One zip file to keep as a backup, or to take to another app.',
        everything: 'Everything in your planner',
        everythingDetail: 'With photos and handwriting, ready to restore',
        readable: 'Copies that other apps can open',
        readableDetail: 'Events, tasks, logs, notes and diary',
        privacy: 'The file has no password. Keep it somewhere private.',
        start: 'Export',
        progress: 'Exporting your data…',
        done: 'Your export is ready',
        items: 'Items',
        files: 'Photo and handwriting files',
        missing_one: '{{count}} file has not reached this device and is not included. Sync, then export again.',
        missing_other:
            '{{count, number}} files have not reached this device and are not included. Sync, then export again.',
        failed: 'The export did not finish. Check that your device has free space.'
    },
    restore: {
        title: 'Restore from an export',
        checking: 'Checking the file…',
        source: 'Exported {{date}}. Anything newer on this device is kept.',
        outcomes: {
            added: 'New to this device',
            updated: 'Newer in the export',
            conflictCopy: 'Kept as conflict copies',
            removed: 'Deleted in the export',
            unchanged: 'Already here',
            deletedSince: 'Brought back'
        },
        revive_one: 'Bring back {{count}} deleted item',
        revive_other: 'Bring back {{count, number}} deleted items',
        reviveDetail: 'Deleted since this export was made',
        start: 'Restore',
        progress: 'Restoring your data…',
        done: 'Restore complete',
        chooseAnother: 'Choose another file',
        problems: {
            notBackup: 'This is not a Fernday export. Choose a zip file made with “Export data”.',
            damaged: 'This file is damaged or incomplete. Nothing on this device was changed.',
            newer: 'This export is from a newer version of Fernday. Update the app to restore it. Nothing was changed.',
            other: 'The restore did not finish, and nothing was changed. Check that your device has free space.'
        }
    },
    readable: { untitled: 'Untitled', trash: 'Trash', tags: 'Tags: {{tags}}', mood: 'Mood: {{mood}}' },
    keepOpen: 'Keep Fernday open',
    erase: {
        label: 'Erase data on this device',
        title: 'Erase data on this device?',
        signedIn:
            'This signs you out and removes your whole planner from this device. What has synced stays in your account.',
        signedOut:
            'This removes your whole planner from this device. You are not signed in, so anything that you have not exported or synced is lost for good.',
        unsynced_one: '{{count}} change has not synced yet and will be lost.',
        unsynced_other: '{{count, number}} changes have not synced yet and will be lost.',
        confirm: 'Erase',
        done: 'This device has been erased'
    }
} as const;
