import { extractSnippet, highlightMatches } from '@/domain/search/highlightMatches';

it.each([
    ['Le Café noir', ['cafe'], 'Le [Café] noir'],
    ['Cafe\u0301 noir', ['cafe'], '[Cafe\u0301] noir'],
    ['Straße 5', ['5'], 'Straße [5]'],
    ['😀 tea, TEA', ['tea'], '😀 [tea], [TEA]'],
    ['teapot', ['teap', 'pot'], '[teapot]'],
    ['明天下午开会讨论', ['开会'], '明天下午[开会]讨论']
])('highlights %s for the terms %j', (text, terms, expected) => {
    const segments = highlightMatches(text, terms);

    expect(segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('')).toBe(expected);
});

it('starts a snippet at the beginning when the match is early', () => {
    expect(extractSnippet('Buy\n\nmilk', ['milk'])).toBe('Buy milk');
});

it('finds the match after text whose normalized form is longer', () => {
    expect(extractSnippet(`${'Straße '.repeat(100)}milk`, ['milk'])).toBe('…Straße Straße Straße milk');
});
