import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/layout';
import { titleSchema } from '@/schemas/fields';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextInput } from './TextInput';

interface InlineAddRowProps {
    label: string;
    /** Resolves to false if the item was not saved, which restores the text. */
    onAdd: (title: string) => Promise<boolean>;
}

/** Adds an item on Return and keeps the focus for the next one. Leaving adds what the field holds. */
export function InlineAddRow({ label, onAdd }: InlineAddRowProps) {
    const [text, setText] = useState('');
    const title = text.trim();
    const errorMessage = title ? titleSchema.safeParse(title).error?.issues[0]?.message : undefined;

    async function submitTitle() {
        if (!title || errorMessage) {
            return;
        }
        setText('');
        if (!(await onAdd(title))) {
            setText(title);
        }
    }

    // Going back unmounts a focused input without a blur event.
    const submitOnUnmount = useEffectEvent(submitTitle);
    useEffect(() => () => void submitOnUnmount(), []);

    return (
        <Row>
            <Icon
                name="plus"
                size={22}
                tone="accentText"
            />
            <View style={styles.field}>
                <TextInput
                    label={label}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={() => void submitTitle()}
                    onBlur={() => void submitTitle()}
                    returnKeyType="done"
                    submitBehavior="submit"

                    style={styles.input}
                />
                <FieldError message={errorMessage} />
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({ field: { flex: 1 }, input: { minHeight: sizes.touchTarget } });
