import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ReorderHandle } from '@/components/ui/ReorderHandle';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SortableRows } from '@/components/ui/SortableRows';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { updateLogCards } from '@/database/log/logTabConfigRepository';
import { type LogCardSetting, type LogCardType, moveLogCard } from '@/domain/log/logCards';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';

/** Shows, hides and reorders the cards of the Log tab. Each change is saved at once. */
export function LogCardsSheet({ cards, onClose }: { cards: LogCardSetting[]; onClose: () => void }) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();

    function saveCards(updateCards: (storedCards: LogCardSetting[]) => LogCardSetting[]) {
        void runWrite((transaction) => updateLogCards(transaction, updateCards));
    }

    function setCardVisible(type: LogCardType, visible: boolean) {
        saveCards((storedCards) => storedCards.map((card) => (card.type === type ? { type, visible } : card)));
    }

    function moveCard(fromIndex: number, toIndex: number) {
        const card = cards[fromIndex];
        if (card) {
            saveCards((storedCards) => moveLogCard(storedCards, card.type, toIndex));
        }
    }

    return (
        <Sheet
            title={t('log.cards.customise')}
            onClose={onClose}
        >
            <Text tone="textMuted">{t('log.cards.hint')}</Text>
            <RowCard>
                <SortableRows
                    items={cards}
                    getKey={(card) => card.type}
                    onMove={moveCard}
                    renderRow={(card, index) => (
                        <CardSettingRow
                            card={card}
                            onVisibleChange={(visible) => setCardVisible(card.type, visible)}
                            onMove={(offset) => moveCard(index, index + offset)}
                        />
                    )}
                />
            </RowCard>
            <Button
                label={t('common.done')}
                onPress={onClose}
            />
        </Sheet>
    );
}

interface CardSettingRowProps {
    card: LogCardSetting;
    onVisibleChange: (visible: boolean) => void;
    onMove: (offset: number) => void;
}

function CardSettingRow({ card, onVisibleChange, onMove }: CardSettingRowProps) {
    const { t } = useTranslation();
    const name = t(`log.types.${card.type}`);
    return (
        <View style={styles.row}>
            <Row style={styles.handle}>
                <ReorderHandle
                    itemName={name}
                    onMove={onMove}
                />
            </Row>
            <View style={styles.setting}>
                <SwitchRow
                    title={name}
                    value={card.visible}
                    onChange={onVisibleChange}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    handle: { paddingLeft: spacing.tight, paddingRight: 0 },
    setting: { flex: 1 }
});
