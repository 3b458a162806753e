import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AutosaveStatus } from '@/components/ui/AutosaveStatus';
import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextInput } from '@/components/ui/TextInput';
import { createLazySkiaComponent } from '@/components/ui/skia/createLazySkiaComponent';
import { spacing } from '@/constants/layout';
import { useInkConflicts } from '@/hooks/ink/useInkConflicts';
import { useRecordEditor } from '@/hooks/records/useRecordEditor';
import { useLayout } from '@/hooks/ui/useLayout';
import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import type { Day } from '@/schemas/fields';

const InkSection = createLazySkiaComponent(async () => (await import('@/components/ink/InkSection')).InkSection);

/** The free text of a day and its handwriting, which phones show read-only. */
export function DayPageEditor({ day }: { day: Day }) {
    const { t } = useTranslation();
    const { isTablet, isWide } = useLayout();
    const editor = useRecordEditor('dayPage', buildEmptyDayPage(day));
    const inkConflicts = useInkConflicts(day);
    if (!editor.isLoaded || !inkConflicts) {
        return null;
    }

    // A desktop window can be lower than a tablet.
    const canDraw = isTablet || (Platform.OS === 'web' && isWide);
    const showsInk = canDraw || editor.draft.inkFileKey !== null || inkConflicts.length > 0;
    return (
        <ScrollContent bottomClearance={spacing.section}>
            <Card style={!showsInk && styles.fullHeight}>
                <TextInput
                    multiline
                    scrollEnabled={false}
                    label={t('calendar.day.pageText')}
                    placeholder={t('calendar.day.pagePlaceholder')}
                    value={editor.draft.text}
                    onChangeText={(text) => editor.updateDraft({ text })}
                    style={styles.input}
                />
                <AutosaveStatus editor={editor} />
            </Card>
            {showsInk && (
                <InkSection
                    page={editor.draft}
                    conflicts={inkConflicts}
                    isEditable={canDraw}
                />
            )}
        </ScrollContent>
    );
}

const styles = StyleSheet.create({ fullHeight: { flexGrow: 1 }, input: { flexGrow: 1, minHeight: 64 } });
