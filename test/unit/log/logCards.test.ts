import { buildLogTabConfig, moveLogCard, resolveLogCards } from '@/domain/log/logCards';
import { LOG_TAB_CONFIG_ID, type LogTabConfig } from '@/schemas/log/logTabConfig';

const newerConfig: LogTabConfig = {
    id: LOG_TAB_CONFIG_ID,
    cards: [
        { type: 'water', visible: false, order: 0 },
        { type: 'sleep', visible: false, order: 1 }
    ]
};

it('lists nine cards in the default order', () => {
    expect(resolveLogCards(null).map(({ type }) => type)).toEqual([
        'weight',
        'bloodPressure',
        'steps',
        'sleep',
        'diary',
        'photo',
        'anniversaries',
        'workout',
        'statistics'
    ]);
});

it('shows cards that the stored configuration lacks after the stored ones', () => {
    expect(resolveLogCards(newerConfig).slice(0, 2)).toEqual([
        { type: 'sleep', visible: false },
        { type: 'weight', visible: true }
    ]);
});

it('keeps the setting of a card from a newer release', () => {
    const config = buildLogTabConfig(resolveLogCards(newerConfig), newerConfig);

    expect(config.cards).toContainEqual({ type: 'water', visible: false, order: 9 });
});

it('keeps the first card first when it moves up', () => {
    expect(moveLogCard(resolveLogCards(null), 'weight', -1)[0]?.type).toBe('weight');
});
