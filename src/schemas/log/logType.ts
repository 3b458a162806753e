export const logTypes = ['weight', 'bloodPressure', 'steps', 'sleep', 'workout', 'photo'] as const;

export type LogType = (typeof logTypes)[number];
