import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AutosaveStatus } from '@/components/ui/AutosaveStatus';
import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextInput } from '@/components/ui/TextInput';
import { spacing } from '@/constants/layout';
import { useRecordEditor } from '@/hooks/records/useRecordEditor';
import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import type { Day } from '@/schemas/fields';

export function DayPageEditor({ day }: { day: Day }) {
    const { t } = useTranslation();
    const editor = useRecordEditor('dayPage', buildEmptyDayPage(day));
    if (!editor.isLoaded) {
        return null;
    }
    return (
        <ScrollContent bottomClearance={spacing.section}>
            <Card style={styles.page}>
                <TextInput
                    multiline
                    scrollEnabled={false}
                    label={t('calendar.day.pageText')}
                    placeholder={t('calendar.day.pagePlaceholder')}
                    value={editor.draft.text}
                    onChangeText={(text) => editor.updateDraft({ text })}
                    style={styles.page}
                />
                <AutosaveStatus editor={editor} />
            </Card>
        </ScrollContent>
    );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
