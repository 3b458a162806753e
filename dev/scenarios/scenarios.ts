export const scenarios = [
    'sample',
    'one-month',
    'ten-years',
    'permission-denied',
    'billing-fails',
    'billing-times-out'
] as const;

export type Scenario = (typeof scenarios)[number];

/** Returns the known scenarios in a comma-separated list. */
export function parseScenarios(list: string | null): Scenario[] {
    const names = list?.split(',') ?? [];
    return scenarios.filter((scenario) => names.includes(scenario));
}
