export const log = {
    title: 'Log',
    empty: { title: 'Nothing logged yet', message: 'Weight, sleep, steps and more, one day at a time.' },
    types: {
        weight: 'Weight',
        bloodPressure: 'Blood pressure',
        steps: 'Steps',
        sleep: 'Sleep',
        workout: 'Workouts',
        photo: 'Photos'
    }
} as const;
