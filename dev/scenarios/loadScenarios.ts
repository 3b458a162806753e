import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import xor from 'lodash/xor';

import { parseScenarios, type Scenario, scenarios } from './scenarios';

const STORAGE_KEY = 'dev.scenarios';

async function restartWithScenarios(activeScenarios: Scenario[]): Promise<void> {
    await AsyncStorage.setItem(STORAGE_KEY, activeScenarios.join(','));
    await reloadAppAsync();
}

/** Returns the active scenarios, and adds a toggle for each scenario to the dev client's menu. */
export async function loadScenarios(): Promise<Scenario[]> {
    const activeScenarios = parseScenarios(await AsyncStorage.getItem(STORAGE_KEY));
    await registerDevMenuItems(
        scenarios.map((scenario) => ({
            name: `Scenario ${scenario}: ${activeScenarios.includes(scenario) ? 'on' : 'off'}`,
            callback: () => void restartWithScenarios(xor(activeScenarios, [scenario]))
        }))
    );
    return activeScenarios;
}
