import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScreenList } from '@/components/ui/ScreenList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { findRelativeDayName, formatDate, formatLongDay } from '@/domain/dates/dateLabels';
import { addDays, type DayRange, isDayInRange, listDays } from '@/domain/dates/days';
import { useCalendarItems } from '@/hooks/calendar/useCalendarItems';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

import { CalendarItemCard } from './CalendarItemCard';

const PAGE_DAY_COUNT = 90;

/** A row without `item` is the heading of its day. */
interface AgendaRow {
    day: Day;
    item?: CalendarItem;
}

function buildRows(items: CalendarItem[], range: DayRange): AgendaRow[] {
    return listDays(range).flatMap((day) => {
        const itemRows = items.filter((item) => isDayInRange(day, item)).map((item) => ({ day, item }));
        return itemRows.length > 0 ? [{ day }, ...itemRows] : [];
    });
}

export function Agenda({ initialDay, onOpenDay }: { initialDay: Day; onOpenDay: (day: Day) => void }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const today = useToday();
    const [range, setRange] = useState({ firstDay: initialDay, lastDay: addDays(initialDay, PAGE_DAY_COUNT) });
    const items = useCalendarItems(range, 'events');
    const rows = items && buildRows(items, range);
    const extendRange = () => setRange({ ...range, lastDay: addDays(range.lastDay, PAGE_DAY_COUNT) });

    function renderRow({ day, item }: AgendaRow) {
        if (item) {
            return (
                <View style={[styles.row, styles.card]}>
                    <CalendarItemCard
                        item={item}
                        day={day}
                    />
                </View>
            );
        }
        return (
            <Touchable
                onPress={() => onOpenDay(day)}
                style={[styles.row, styles.heading]}
            >
                <View style={styles.titles}>
                    <Text
                        weight="medium"
                        tone={day === today ? 'danger' : 'text'}
                    >
                        {formatLongDay(day, today)}
                    </Text>
                    <Text
                        variant="secondary"
                        tone="textMuted"
                    >
                        {findRelativeDayName(day, today)}
                    </Text>
                </View>
                <Icon
                    name="chevron-right"
                    size={18}
                />
            </Touchable>
        );
    }

    return (
        <View style={styles.page}>
            {rows && (
                <ScreenList
                    data={rows}
                    keyExtractor={({ day, item }) => `${day} ${item?.key}`}

                    renderItem={({ item: row }) => renderRow(row)}
                    ListEmptyComponent={
                        <EmptyState
                            icon="calendar"
                            title={t('calendar.day.noEvents')}
                            message={t('calendar.agenda.empty')}
                            action={{
                                label: t('events.new'),
                                icon: 'plus',
                                onPress: () => navigation.navigate('NewEvent')
                            }}
                        />
                    }
                    ListFooterComponent={
                        <View style={[styles.row, styles.footer]}>
                            <Notice
                                icon="calendar"
                                text={t('calendar.agenda.shownUntil', { day: formatDate(range.lastDay, today) })}
                                action={{ label: t('common.showMore'), onPress: extendRange }}
                            />
                        </View>
                    }
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    page: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
    row: { width: '100%', maxWidth: sizes.maxListWidth, alignSelf: 'center', paddingHorizontal: spacing.gutter },
    heading: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',

        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 20
    },
    titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
    card: { paddingBottom: spacing.small },
    footer: { paddingTop: spacing.small }
}));
