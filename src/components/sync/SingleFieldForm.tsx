import { useState } from 'react';
import type { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useServerAction } from '@/hooks/sync/useServerAction';

export interface SingleFieldFormProps {
    field: TextFieldProps;
    initialValue?: string;
    /** The schema with which the server validates the value. */
    schema: z.ZodType<string, string>;
    invalidMessage: string;
    submitLabel: string;
    onSubmit: (value: string) => Promise<unknown>;
}

/** One text field whose value goes to the server. A refusal shows beside the field and keeps the text. */
export function SingleFieldForm({
    field,
    initialValue = '',
    schema,
    invalidMessage,
    submitLabel,
    onSubmit
}: SingleFieldFormProps) {
    const [text, setText] = useState(initialValue);
    const [isInvalid, setIsInvalid] = useState(false);
    const { runAction, isPending, errorMessage, clearError } = useServerAction(onSubmit);

    function changeText(newText: string) {
        setText(newText);
        setIsInvalid(false);
        clearError();
    }

    function submitText() {
        const result = schema.safeParse(text);
        setIsInvalid(!result.success);
        if (result.success) {
            runAction(result.data);
        }
    }

    return (
        <>
            <TextField
                autoFocus
                autoCorrect={false}
                returnKeyType="done"
                submitBehavior="submit"
                {...field}
                value={text}
                onChangeText={changeText}
                onSubmitEditing={submitText}
                errorMessage={isInvalid ? invalidMessage : errorMessage}
            />
            <Button
                label={submitLabel}
                isBusy={isPending}
                onPress={submitText}
            />
        </>
    );
}
