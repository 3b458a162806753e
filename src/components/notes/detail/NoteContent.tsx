import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { AutosaveStatus } from '@/components/ui/AutosaveStatus';
import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextInput } from '@/components/ui/TextInput';
import { sizes, spacing } from '@/constants/layout';
import { useMarkdownInput } from '@/hooks/notes/useMarkdownInput';
import type { NoteDraftEditor } from '@/hooks/notes/useNoteDraft';

import { MarkdownView } from './MarkdownView';
import { NoteAttributes } from './NoteAttributes';
import { NoteStateNotice } from './NoteStateNotice';
import { NoteToolbar } from './NoteToolbar';

/** The fields of a loaded note. A note that has a body opens in the reading view. */
export function NoteContent({ editor }: { editor: NoteDraftEditor }) {
    const { draft: note, updateDraft } = editor;
    const { t } = useTranslation();
    const isEditable = note.trashedAt === null;
    const [isEditingBody, setIsEditingBody] = useState(note.body === '');
    const [shouldFocusBody, setShouldFocusBody] = useState(false);
    const { inputRef, inputProps, applyFormat, moveCursorToEnd } = useMarkdownInput(note.body, (body) =>
        updateDraft({ body })
    );

    function startEditing() {
        moveCursorToEnd();
        setIsEditingBody(true);
        setShouldFocusBody(true);
        inputRef.current?.focus();
    }

    function stopEditing() {
        Keyboard.dismiss();
        setIsEditingBody(false);
    }

    return (
        <>
            <ScrollContent>
                <NoteStateNotice note={note} />
                {isEditable && (
                    <NoteAttributes
                        note={note}
                        onChange={updateDraft}
                    />
                )}
                <Card style={styles.page}>
                    <TextInput
                        multiline
                        scrollEnabled={false}
                        variant="title"
                        label={t('notes.fields.title')}
                        value={note.title}
                        onChangeText={(title) => updateDraft({ title: title.replace(/\n/g, ' ') })}
                        readOnly={!isEditable}
                        autoFocus={!editor.isStored}
                        returnKeyType="next"
                        submitBehavior="submit"
                        // react-native-web does not read `submitBehavior`.
                        blurOnSubmit
                        onSubmitEditing={startEditing}
                    />
                    {isEditingBody && isEditable ? (
                        <TextInput
                            {...inputProps}
                            ref={inputRef}
                            multiline
                            scrollEnabled={false}
                            label={t('notes.fields.body')}
                            placeholder={t('notes.fields.bodyPlaceholder')}
                            autoFocus={shouldFocusBody}
                            style={styles.body}
                        />
                    ) : (
                        <Pressable
                            accessible={false}
                            tabIndex={-1}
                            onPress={isEditable ? startEditing : undefined}
                            style={styles.body}
                        >
                            <MarkdownView
                                source={note.body}
                                onChange={isEditable ? (body) => updateDraft({ body }) : undefined}
                            />
                        </Pressable>
                    )}
                </Card>
            </ScrollContent>
            {isEditable && (
                <NoteToolbar
                    isEditing={isEditingBody}
                    onFormat={applyFormat}
                    onEdit={startEditing}
                    onRead={stopEditing}
                >
                    <View style={styles.status}>
                        <AutosaveStatus editor={editor} />
                    </View>
                </NoteToolbar>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // The bottom clearance keeps the cursor above the toolbar while typing, and is not needed as empty space.
    page: { flexGrow: 1, gap: spacing.gap, marginBottom: -sizes.addButtonClearance },
    body: { flexGrow: 1, minHeight: 160 },
    status: { paddingHorizontal: spacing.gutter, paddingVertical: 2 }
});
