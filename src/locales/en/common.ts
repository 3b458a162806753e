export const common = {
    appName: 'Fernday',
    add: 'Add',
    all: 'All',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    copied: 'Copied',
    delete: 'Delete',
    done: 'Done',
    reorder: 'Reorder {{name}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    edit: 'Edit',
    none: 'None',
    notSaved: 'Not saved yet',
    openMenu: 'Open menu',
    retry: 'Try again',
    save: 'Save',
    saved: 'Saved',
    search: 'Search',
    showMore: 'Show more',
    undo: 'Undo',
    increase: 'Increase {{label}}',
    decrease: 'Decrease {{label}}',
    accessDenied: {
        calendars: 'Fernday cannot see your calendars',
        camera: 'Fernday cannot use the camera',
        notifications: 'Fernday cannot send notifications',
        reminders: 'Fernday cannot use your reminders',
        steps: 'Fernday cannot count your steps'
    },
    allowAccess: 'Allow access in Settings',
    openSettings: 'Open Settings',
    tabs: { Calendar: 'Calendar', Tasks: 'Tasks', Log: 'Log', Notes: 'Notes', School: 'School' },
    color: 'Colour',
    colors: {
        red: 'Red',
        blue: 'Blue',
        green: 'Green',
        amber: 'Amber',
        purple: 'Purple',
        teal: 'Teal',
        orange: 'Orange',
        slate: 'Slate'
    },
    discard: {
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirm: 'Discard',
        cancel: 'Keep editing'
    },
    errors: {
        writeFailed: 'That was not saved. Check that your device has free space.',
        actionFailed: 'That did not work. Please try again.',
        unexpected: {
            title: 'Something went wrong',
            message: 'Everything you saved is still on this device.'
        },
        databaseUnavailable: {
            title: 'Your planner could not be opened',
            message: 'Nothing has been deleted. Check that your device has free space, then try again.'
        },
        databaseLocked: {
            title: 'Fernday is open in another window',
            message: 'Close the other window to carry on here.'
        },
        databaseNewer: {
            title: 'Update Fernday',
            message: 'Your planner was last opened by a newer version. Update the app to open it again.'
        },
        notFound: { title: 'This is no longer here', message: 'It may have been deleted.' }
    }
} as const;
