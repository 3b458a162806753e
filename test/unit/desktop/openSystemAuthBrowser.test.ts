import { openSystemAuthBrowser } from '@/platform/desktop/openSystemAuthBrowser';

beforeEach(() => {
    jest.useFakeTimers();
    globalThis.open = jest.fn();
});

afterEach(() => jest.useRealTimers());

function startSession() {
    const subscribeToLinks = jest.fn<() => void, [(url: string) => void]>(() => jest.fn());
    const result = openSystemAuthBrowser({ subscribeToLinks }, 'https://example.com/auth');
    return { result, sendLink: (url: string) => subscribeToLinks.mock.lastCall?.[0](url) };
}

it('resolves to the return link and ignores other links', async () => {
    const { result, sendLink } = startSession();

    sendLink('fernday://tasks');
    sendLink('fernday://oauth-return?code=1');

    expect(await result).toBe('fernday://oauth-return?code=1');
});

it('resolves to null when the sign-in is abandoned', async () => {
    const { result } = startSession();

    jest.runAllTimers();

    expect(await result).toBeNull();
});
