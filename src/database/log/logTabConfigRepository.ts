import { buildLogTabConfig, type LogCardSetting, resolveLogCards } from '@/domain/log/logCards';
import { LOG_TAB_CONFIG_ID } from '@/schemas/log/logTabConfig';

import type { Transaction } from '../Database';
import { findRecord } from '../records/recordReads';
import { saveRecords } from '../records/recordWrites';

/** Applies `updateCards` to the stored cards, so that quick successive changes do not overwrite each other. */
export async function updateLogCards(
    transaction: Transaction,
    updateCards: (cards: LogCardSetting[]) => LogCardSetting[]
): Promise<void> {
    const config = await findRecord(transaction.orm, 'logTabConfig', LOG_TAB_CONFIG_ID);
    await saveRecords(transaction, 'logTabConfig', [buildLogTabConfig(updateCards(resolveLogCards(config)), config)]);
}
