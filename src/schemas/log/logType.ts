export const logTypes = ['weight', 'bloodPressure', 'steps', 'sleep', 'workout', 'photo'] as const;
export type LogType = (typeof logTypes)[number];

/** What the Statistics screen can chart. */
export const metricTypes = [...logTypes.filter((type) => type !== 'photo'), 'mood' as const];
export type MetricType = (typeof metricTypes)[number];
