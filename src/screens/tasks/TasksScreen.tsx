import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuickAddSheet } from '@/components/calendar/quickAdd/QuickAddSheet';
import { RemindersPane } from '@/components/reminders/RemindersPane';
import { SearchButton } from '@/components/search/SearchButton';
import { CategoryChips } from '@/components/settings/CategoryChips';
import { DayTaskGroup } from '@/components/tasks/DayTaskGroup';
import { OverdueTaskGroup } from '@/components/tasks/OverdueTaskGroup';
import { ListColumn } from '@/components/ui/ListColumn';
import { ScreenList } from '@/components/ui/ScreenList';
import { SplitView } from '@/components/ui/SplitView';
import { TabScreen } from '@/components/ui/TabScreen';
import { useCategory } from '@/hooks/settings/useCategories';
import { useTaskGroups } from '@/hooks/tasks/useTasks';
import { useToday } from '@/hooks/useClock';

/** Each group is a whole day, and the later ones follow a frame after the first. */
const INITIAL_GROUP_COUNT = 2;

export function TasksScreen() {
    const { t } = useTranslation();
    const today = useToday();
    const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
    const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);
    // The lookup drops the filter when its category is deleted.
    const categoryId = useCategory(selectedCategoryId)?.id;
    const { groups, loadMoreOverdue, loadMoreUpcoming } = useTaskGroups(categoryId);
    return (
        <SplitView detail={<RemindersPane />}>
            <TabScreen
                title={t('tasks.title')}
                actions={<SearchButton />}
                addButton={{ label: t('tasks.new'), onPress: () => setIsQuickAddOpen(true) }}
            >
                <ListColumn style={styles.filter}>
                    <CategoryChips
                        kind="task"
                        noneLabel={t('common.all')}
                        value={categoryId ?? null}
                        onChange={setSelectedCategoryId}
                    />
                </ListColumn>
                <ScreenList
                    data={groups}
                    initialNumToRender={INITIAL_GROUP_COUNT}
                    keyExtractor={(group) => group.day ?? 'overdue'}
                    renderItem={({ item: group }) =>
                        group.day ? (
                            <DayTaskGroup
                                day={group.day}
                                group={group}
                                categoryId={categoryId}
                            />
                        ) : (
                            <OverdueTaskGroup
                                group={group}
                                categoryId={categoryId}
                                onLoadMore={loadMoreOverdue}
                            />
                        )
                    }
                    onEndReached={loadMoreUpcoming}
                />
                {isQuickAddOpen && (
                    <QuickAddSheet
                        day={today}
                        initialKind="task"
                        onClose={() => setIsQuickAddOpen(false)}
                    />
                )}
            </TabScreen>
        </SplitView>
    );
}

const styles = StyleSheet.create({ filter: { paddingTop: 2, paddingBottom: 0 } });
