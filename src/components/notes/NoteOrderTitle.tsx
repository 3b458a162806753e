import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/layout';
import { useNotePreferences } from '@/hooks/notes/useNotePreferences';
import { noteOrders } from '@/schemas/notes/notePreferences';

/** The heading of the unpinned notes, which names their order and lets the user change it. */
export function NoteOrderTitle() {
    const { t } = useTranslation();
    const { order, updatePreferences } = useNotePreferences();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <View style={styles.title}>
            <SectionTitle title={t(`notes.orders.${order}`)}>
                <TextButton
                    variant="secondary"
                    label={t('notes.sort')}
                    onPress={() => setIsSheetOpen(true)}
                />
            </SectionTitle>
            {isSheetOpen && (
                <OptionSheet
                    title={t('notes.sortTitle')}
                    options={noteOrders.map((value) => ({ value, label: t(`notes.orders.${value}`) }))}
                    selectedValue={order}
                    onSelect={(value) => updatePreferences({ order: value })}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </View>
    );
}

// The button's touch target already spaces the heading from its neighbours.
const styles = StyleSheet.create({ title: { marginTop: -6, marginBottom: -spacing.gap } });
