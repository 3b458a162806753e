import { parseScenarios, type Scenario } from './scenarios';

/** Returns the scenarios in the page's `?scenario=` parameter. */
export async function loadScenarios(): Promise<Scenario[]> {
    return parseScenarios(new URLSearchParams(location.search).get('scenario'));
}
