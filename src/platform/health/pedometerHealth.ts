import { Pedometer } from 'expo-sensors';

import type { Health } from './Health';

export const pedometerHealth: Health = {
    checkAvailability: () => Pedometer.isAvailableAsync(),
    checkPermission: async () => (await Pedometer.getPermissionsAsync()).granted,
    requestPermission: async () => (await Pedometer.requestPermissionsAsync()).granted,
    getStepCount: async (start, end) => (await Pedometer.getStepCountAsync(new Date(start), new Date(end))).steps
};
