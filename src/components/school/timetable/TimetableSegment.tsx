import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { summarizeTimetable } from '@/domain/school/summarizeTimetable';
import { useTimetableSelection } from '@/hooks/school/useTimetableSelection';
import { useSetRouteParams } from '@/hooks/ui/useSetRouteParams';
import { useAppServices } from '@/hooks/useAppServices';

import { SchoolFrame, type SchoolParams } from '../SchoolFrame';

import { OwnTimetableView } from './OwnTimetableView';
import { ReceivedTimetableView } from './ReceivedTimetableView';
import { TimetablePicker } from './TimetablePicker';

export function TimetableSegment({ timetableId }: { timetableId: string | undefined }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { database } = useAppServices();
    const setParams = useSetRouteParams<SchoolParams>();
    const selection = useTimetableSelection(timetableId);

    // Opens a timetable that the user has just created. Several at once come from a restored backup.
    useEffect(
        () =>
            database.subscribeToChanges(({ recordChanges }) => {
                const creations = recordChanges.filter(({ type, before }) => type === 'timetable' && before === null);
                if (creations.length === 1) {
                    setParams({ timetableId: creations[0]?.id });
                }
            }),
        [database, setParams]
    );

    if (!selection?.selected) {
        return (
            <SchoolFrame segment="timetable">
                {selection && (
                    <EmptyState
                        icon="book-open"
                        title={t('school.timetable.empty.title')}
                        message={t('school.timetable.empty.message')}
                        action={{
                            label: t('school.timetable.new'),
                            icon: 'plus',
                            onPress: () => navigation.navigate('NewTimetable')
                        }}
                    />
                )}
            </SchoolFrame>
        );
    }
    const { selected } = selection;
    const isReceived = 'ownerName' in selected;
    const picker = (
        <TimetablePicker
            selection={selection}
            selectedTimetable={selected.timetable}
            summary={
                isReceived
                    ? t('sharing.sharedBy', { name: selected.ownerName })
                    : summarizeTimetable(selected.periods, selected.attendance)
            }
            onSelect={(id) => setParams({ timetableId: id })}
        />
    );
    return isReceived ? (
        <ReceivedTimetableView
            received={selected}
            picker={picker}
        />
    ) : (
        <OwnTimetableView
            content={selected}
            picker={picker}
        />
    );
}
