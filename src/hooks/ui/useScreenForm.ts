import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useDiscardGuard } from './useDiscardGuard';

interface ScreenFormOptions<Input extends FieldValues, Output extends FieldValues> {
    schema: z.ZodType<Output, Input>;
    /** Read once, when the form opens. */
    initialValues: Input & DefaultValues<Input>;
    /** Receives the values that the form opened with, to save only what changed. True closes the screen. */
    onSave: (values: Output, initialValues: Input) => Promise<boolean>;
}

/** A react-hook-form form for a `FormScreen`: it validates with `schema` and asks before changes are discarded. */
export function useScreenForm<Input extends FieldValues, Output extends FieldValues>(
    options: ScreenFormOptions<Input, Output>
) {
    const navigation = useNavigation();
    const [initialValues] = useState(options.initialValues);
    const form = useForm<Input, unknown, Output>({
        resolver: zodResolver(options.schema),
        defaultValues: initialValues
    });
    const { releaseGuard } = useDiscardGuard(form.formState.isDirty);

    function leaveScreen() {
        releaseGuard();
        navigation.goBack();
    }

    const validateAndSave = form.handleSubmit(async (values) => {
        if (await options.onSave(values, initialValues)) {
            leaveScreen();
        }
    });

    return { form, submitForm: () => void validateAndSave(), leaveScreen };
}
