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
import { useToday } from '@/hooks/useClock';
import type { Timetable } from '@/schemas/school/timetable';

interface TimetablePickerProps {
    timetables: Timetable[];
    selectedTimetable: Timetable;
    /** Muted text at the end of the line. */
    summary: string;
    onSelect: (id: string) => void;
}

/** The name of the open timetable, which opens the list of all of them. */
export function TimetablePicker({ timetables, selectedTimetable, summary, onSelect }: TimetablePickerProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);

    const options: Option<string | null>[] = timetables.map(({ id, name, termStart, termEnd }) => ({
        value: id,
        label: name,
        description: t('dates.range', { start: formatDate(termStart, today), end: formatDate(termEnd, today) })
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
                    options={[...options, { value: null, label: t('school.timetable.new'), icon: 'plus' }]}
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
