import concurrently from 'concurrently';

const { result } = concurrently(
    [
        {
            name: 'app',
            command: 'expo start dev --dev-client',
            env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }
        }
    ],
    { raw: true }
);

result.catch(() => {
    process.exitCode = 1;
});
