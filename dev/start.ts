import concurrently from 'concurrently';

import { getApiPort } from './api/apiAddress';
import { devSettings } from './api/devSettings';
import { testAccounts } from './api/testAccounts';
import { scenarios } from './scenarios/scenarios';

const { APP_PORT, DATABASE_URL } = devSettings;
const appUrl = `http://localhost:${APP_PORT}`;
const storageName = DATABASE_URL ? 'PostgreSQL' : 'in memory; set DATABASE_URL to keep its data';

console.log(`
Fernday

  Web          ${appUrl}
  Phone        build the dev client once (npm run ios, or npm run android), then open it on this network
  API          http://localhost:${getApiPort(APP_PORT)} (${storageName})
  Test logins  ${testAccounts.map((account) => account.email).join(' and ')}, connected; any other address works too
               Sign-in codes are printed here.
  Sample data  ${appUrl}/?scenario=sample, or the dev client's menu on a phone
  Scenarios    ${scenarios.join(', ')}

Press Ctrl-C to stop.
`);

const { result } = concurrently(
    [
        { name: 'api', command: 'tsx dev/server.ts' },
        {
            name: 'app',
            command: `expo start dev --dev-client --port ${APP_PORT}`,
            env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }
        }
    ],
    { raw: true, killOthersOn: ['success', 'failure'] }
);

result.catch(() => {
    process.exitCode = 1;
});
