import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AnniversaryRow } from '@/components/log/anniversaries/AnniversaryRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardRow, ListColumn } from '@/components/ui/ListColumn';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackScreen } from '@/components/ui/StackScreen';
import { ANNIVERSARY_COLOR } from '@/domain/log/logColors';
import { useAnniversaryGroups } from '@/hooks/log/useAnniversaryGroups';

const groupNames = ['upcoming', 'past'] as const;

export function AnniversariesScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const groups = useAnniversaryGroups();
    const rows = groupNames.flatMap((groupName) =>
        (groups?.[groupName] ?? []).map((occurrence, index, { length }) => ({
            groupName,
            occurrence,
            isFirst: index === 0,
            isLast: index === length - 1
        }))
    );
    const addAction = { label: t('log.anniversaries.new'), onPress: () => navigation.navigate('NewAnniversary') };

    if (groups && rows.length === 0) {
        return (
            <StackScreen title={t('log.types.anniversaries')}>
                <EmptyState
                    icon="gift"
                    iconColor={ANNIVERSARY_COLOR}
                    title={t('log.anniversaries.empty.title')}
                    message={t('log.anniversaries.empty.message')}
                    action={{ ...addAction, icon: 'plus' }}
                />
            </StackScreen>
        );
    }
    return (
        <StackScreen
            title={t('log.types.anniversaries')}
            addButton={groups && addAction}
        >
            <ScreenList
                data={rows}
                keyExtractor={({ occurrence }) => occurrence.anniversary.id}
                renderItem={({ item: { groupName, occurrence, isFirst, isLast } }) => (
                    <>
                        {isFirst && (
                            <ListColumn>
                                <SectionTitle title={t(`log.anniversaries.${groupName}`)} />
                            </ListColumn>
                        )}
                        <ListCardRow
                            isFirst={isFirst}
                            isLast={isLast}
                        >
                            <AnniversaryRow
                                occurrence={occurrence}
                                onPress={() =>
                                    navigation.navigate('EditAnniversary', { id: occurrence.anniversary.id })
                                }
                            />
                        </ListCardRow>
                    </>
                )}
            />
        </StackScreen>
    );
}
