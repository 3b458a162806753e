import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LogCardGrid } from '@/components/log/cards/LogCardGrid';
import { LogCardsSheet } from '@/components/log/cards/LogCardsSheet';
import { LogEntrySheet } from '@/components/log/form/LogEntrySheet';
import { StatisticsPane } from '@/components/log/statistics/StatisticsPane';
import { ChipFace } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SplitView } from '@/components/ui/SplitView';
import { TabScreen } from '@/components/ui/TabScreen';
import { spacing } from '@/constants/layout';
import { formatRelativeDay } from '@/domain/dates/dateLabels';
import { useLogCards } from '@/hooks/log/useLogCards';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';
import type { LogFormRequest } from '@/services/log/logQueries';

export function LogScreen() {
    const { t } = useTranslation();
    const today = useToday();
    const cards = useLogCards();
    // Null follows today, also across midnight.
    const [selectedDay, setSelectedDay] = useState<Day | null>(null);
    const [formRequest, setFormRequest] = useState<LogFormRequest | null>(null);
    const [isCustomizing, setIsCustomizing] = useState(false);

    const day = selectedDay ?? today;
    const visibleTypes = cards?.filter((card) => card.visible).map((card) => card.type);

    const actions = (
        <>
            <DateField
                isRelative
                label={t('log.day')}
                value={day}
                onChange={(newDay) => setSelectedDay(newDay === today ? null : newDay)}
            >
                <ChipFace
                    icon="calendar"
                    label={formatRelativeDay(day, today)}
                    isHighlighted={day !== today}
                />
            </DateField>
            <IconButton
                icon="sliders"
                label={t('log.cards.customise')}
                onPress={() => setIsCustomizing(true)}
            />
        </>
    );

    return (
        <SplitView detail={<StatisticsPane />}>
            <TabScreen
                title={t('log.title')}
                actions={actions}
            >
                <ScrollContent bottomClearance={spacing.gutter}>
                    <LogCardGrid
                        cardTypes={visibleTypes ?? []}
                        day={day}
                        onAddEntry={(type) => setFormRequest({ type, day })}
                    />
                    {visibleTypes?.length === 0 && (
                        <EmptyState
                            icon="eye-off"
                            title={t('log.cards.allHidden.title')}
                            message={t('log.cards.allHidden.message')}
                            action={{ label: t('log.cards.choose'), onPress: () => setIsCustomizing(true) }}
                        />
                    )}
                </ScrollContent>
                {formRequest && (
                    <LogEntrySheet
                        request={formRequest}
                        onClose={() => setFormRequest(null)}
                    />
                )}
                {isCustomizing && cards && (
                    <LogCardsSheet
                        cards={cards}
                        onClose={() => setIsCustomizing(false)}
                    />
                )}
            </TabScreen>
        </SplitView>
    );
}
