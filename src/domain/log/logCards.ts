import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { LOG_TAB_CONFIG_ID, type LogTabConfig } from '@/schemas/log/logTabConfig';
import { type LogType, logTypes } from '@/schemas/log/logType';

export type LogCardType = LogType | 'diary' | 'anniversaries' | 'statistics';

export interface LogCardSetting {
    type: LogCardType;
    visible: boolean;
}

const trailingCardTypes: LogCardType[] = ['diary', 'photo', 'anniversaries', 'workout', 'statistics'];
const defaultCardTypes = [...logTypes.filter((type) => !trailingCardTypes.includes(type)), ...trailingCardTypes];

/** Returns every card in display order. A card that `config` does not list is visible and comes last. */
export function resolveLogCards(config: LogTabConfig | null): LogCardSetting[] {
    const storedCards = keyBy(config?.cards, 'type');
    const orderedTypes = sortBy(defaultCardTypes, (type) => storedCards[type]?.order ?? Infinity);
    return orderedTypes.map((type) => ({ type, visible: storedCards[type]?.visible ?? true }));
}

/** Keeps the cards of `previousConfig` that this release does not know. */
export function buildLogTabConfig(cards: LogCardSetting[], previousConfig: LogTabConfig | null): LogTabConfig {
    const allCards = uniqBy([...cards, ...(previousConfig?.cards ?? [])], 'type');
    return { id: LOG_TAB_CONFIG_ID, cards: allCards.map((card, order) => ({ ...card, order })) };
}

export function moveLogCard(cards: LogCardSetting[], type: LogCardType, toIndex: number): LogCardSetting[] {
    const [movedCards, otherCards] = partition(cards, { type });
    otherCards.splice(Math.max(0, toIndex), 0, ...movedCards);
    return otherCards;
}
