import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { formatDate } from '@/domain/dates/dateLabels';
import type { TimetableSelection } from '@/hooks/school/useTimetableSelection';
import { useToday } from '@/hooks/useClock';
import type { Timetable } from '@/schemas/school/timetable';

interface TimetablePickerProps {
    selection: TimetableSelection;
    selectedTimetable: Timetable;
    /** Muted text at the end of the line. */
    summary: string;
    onSelect: (id: string) => void;
}

/** The name of the open timetable, which opens the list of all of them. */
export function TimetablePicker({ selection, selectedTimetable, summary, onSelect }: TimetablePickerProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);

    const ownOptions: Option<string | null>[] = selection.ownTimetables.map(({ id, name, termStart, termEnd }) => ({
        value: id,
        label: name,
        description: t('dates.range', { start: formatDate(termStart, today), end: formatDate(termEnd, today) })
    }));
    const receivedOptions = selection.receivedTimetables.map(({ timetable, ownerName }) => ({
        value: timetable.id,
        label: timetable.name,
        description: t('sharing.sharedBy', { name: ownerName })
    }));

    return (
        <View style={styles.line}>
            <Touchable
                onPress={() => setIsOpen(true)}
                style={styles.button}
            >
                <Text
                    numberOfLines={1}
                    variant="heading"
                    style={styles.name}
                >
                    {selectedTimetable.name}
                </Text>
                <Icon
                    name="chevron-down"
                    size={16}
                    tone="text"
                />
            </Touchable>
            <Text
                variant="secondary"
                tone="textMuted"
            >
                {summary}
            </Text>
            {isOpen && (
                <OptionSheet
                    title={t('school.timetable.choose')}
                    options={[
                        ...ownOptions,
                        ...receivedOptions,
                        { value: null, label: t('school.timetable.new'), icon: 'plus' }
                    ]}
                    selectedValue={selectedTimetable.id}
                    onSelect={(id) => (id ? onSelect(id) : navigation.navigate('NewTimetable'))}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.small,
        marginVertical: -6
    },
    button: {
        maxWidth: '100%',
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.tight
    },
    name: { flexShrink: 1 }
});
