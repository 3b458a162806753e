import path from 'node:path';

import { findLinkArgument, getStartUrl, isAppUrl, isExternalUrl } from '../../../desktop/src/navigationRules';
import { resolveFilePath } from '../../../desktop/src/resolveFilePath';

const webDirectory = path.resolve('/opt/fernday/web');

describe('resolveFilePath', () => {
    it.each([
        ['app://fernday/', 'index.html'],
        ['app://fernday/day/2027-01-14?segment=page', 'index.html'],
        ['app://fernday/reminders/a.b', 'index.html'],
        ['app://fernday/manifest.json', 'manifest.json'],
        ['app://fernday/_expo/static/js/web/index.js?v=1', '_expo/static/js/web/index.js'],
        ['app://fernday/assets/node_modules/%40expo/Feather.ttf', 'assets/node_modules/@expo/Feather.ttf'],
        ['app://fernday/../outside.txt', 'outside.txt'],
        ['app://fernday/assets/100%.png', 'assets/100%.png']
    ])('answers %s with %s', (url, expectedFile) => {
        expect(resolveFilePath(webDirectory, url)).toBe(path.join(webDirectory, expectedFile));
    });

    it.each([
        'app://fernday/assets/..%2f..%2foutside.txt',
        'app://fernday/assets/..%2f..%2fweb-other/a.js',
        'app://other/index.html'
    ])('refuses %s', (url) => {
        expect(resolveFilePath(webDirectory, url)).toBeNull();
    });
});

describe('navigation', () => {
    it.each([
        ['app://fernday/notes', true],
        ['app://fernday.example.com/', false],
        ['app://fernday@example.com/', false],
        ['https://example.com/', false]
    ])('to %s stays in the window: %s', (url, expected) => {
        expect(isAppUrl(url)).toBe(expected);
    });

    it.each([
        ['https://example.com/', true],
        ['mailto:owner@example.com', true],
        ['file:///outside.txt', false],
        ['smb://example.com/share', false],
        ['javascript:void 0', false]
    ])('to %s goes to the system: %s', (url, expected) => {
        expect(isExternalUrl(url)).toBe(expected);
    });
});

describe('links', () => {
    it('finds the link among the command-line arguments', () => {
        expect(findLinkArgument(['fernday', '--flag', 'fernday://tasks'])).toBe('fernday://tasks');
    });

    it.each([
        [undefined, 'app://fernday/'],
        ['fernday://day/2027-01-14', 'app://fernday/day/2027-01-14'],
        ['fernday://oauth-return?code=1', 'app://fernday/']
    ])('starts the link %s at %s', (link, expected) => {
        expect(getStartUrl(link)).toBe(expected);
    });
});
