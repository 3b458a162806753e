import { useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import {
    continueList,
    type EditedText,
    insertText,
    type MarkdownFormat,
    type TextSelection,
    toggleFormat
} from '@/domain/notes/markdownEdits';

/** Returns the props of a text input that continues lists on Return, and a function that formats its selection. */
export function useMarkdownInput(text: string, onChange: (text: string) => void) {
    const inputRef = useRef<TextInput | null>(null);
    const selectionRef = useRef<TextSelection>({ start: text.length, end: text.length });
    // Platforms report the selection and the text in different orders, but the key press always comes first.
    const selectionAtReturnRef = useRef<TextSelection | null>(null);
    // The selection is controlled only until the input reports back, because controlling it disturbs autocorrection.
    const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

    function applyEdit(editedText: EditedText) {
        selectionRef.current = editedText.selection;
        setRequestedSelection(editedText.selection);
        onChange(editedText.text);
    }

    function handleChangeText(newText: string) {
        const selection = selectionAtReturnRef.current;
        selectionAtReturnRef.current = null;
        const isLineBreak = selection !== null && newText === insertText(text, selection, '\n').text;
        const listEdit = isLineBreak ? continueList({ text, selection }) : null;
        if (listEdit) {
            applyEdit(listEdit);
        } else {
            setRequestedSelection(undefined);
            onChange(newText);
        }
    }

    function applyFormat(format: MarkdownFormat) {
        const editedText = toggleFormat({ text, selection: selectionRef.current }, format);
        inputRef.current?.focus();
        applyEdit(editedText);
    }

    function moveCursorToEnd() {
        selectionRef.current = { start: text.length, end: text.length };
        setRequestedSelection(selectionRef.current);
    }

    const inputProps = {
        value: text,
        selection: requestedSelection,
        onChangeText: handleChangeText,
        onKeyPress({ nativeEvent }) {
            selectionAtReturnRef.current = nativeEvent.key === 'Enter' ? selectionRef.current : null;
        },
        onSelectionChange({ nativeEvent }) {
            selectionRef.current = nativeEvent.selection;
            setRequestedSelection(undefined);
        }
    } satisfies TextInputProps;

    return { inputRef, inputProps, applyFormat, moveCursorToEnd };
}
