import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';

import { TextInput } from '@/components/ui/TextInput';
import { sizes } from '@/constants/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { type NumberFieldName, numberFieldNames } from '@/domain/log/LogTypeRule';

import type { LogFieldsProps } from './LogFieldsProps';
import { ValueBox } from './ValueBox';

export interface Focusable {
    focus: () => void;
}

interface NumberFieldProps extends LogFieldsProps {
    ref?: Ref<Focusable>;
    name: NumberFieldName;
    label: string;
    isDecimal?: boolean;
    autoFocus?: boolean;
    /** Typing a larger value calls `onSubmit`, because another digit would exceed the range. */
    submitsAbove?: number;
}

export function NumberField({
    ref,
    control,
    onSubmit,
    name,
    label,
    isDecimal,
    autoFocus,
    submitsAbove
}: NumberFieldProps) {
    const { t } = useTranslation();
    const [isFocused, setIsFocused] = useState(false);
    // One field can correct the error of another, as systolic does for diastolic.
    const {
        field: { ref: formRef, value, onChange },
        fieldState
    } = useController({ control, name, rules: { deps: [...numberFieldNames] } });

    const [isPrefilled] = useState(value !== '');
    const inputRef = useRef<NativeTextInput>(null);
    const handle = { focus: () => inputRef.current?.focus() };
    useImperativeHandle(ref, () => handle);
    useImperativeHandle(formRef, () => handle);

    function changeText(text: string) {
        onChange(text);
        if (submitsAbove && Number(text) > submitsAbove) {
            onSubmit();
        }
    }

    return (
        <View style={styles.field}>
            <ValueBox
                label={label}
                isFocused={isFocused}
                isInvalid={fieldState.invalid}
            >
                <TextInput
                    ref={inputRef}
                    selectTextOnFocus={isPrefilled}
                    autoFocus={autoFocus}
                    label={label}
                    placeholder={t('log.noValue')}
                    variant="display"
                    inputMode={isDecimal ? 'decimal' : 'numeric'}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    value={value}
                    onChangeText={changeText}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    // With a return key type, iOS adds a bar with that key above its number pad.
                    returnKeyType={submitsAbove ? 'next' : 'done'}
                    submitBehavior="submit"
                    onSubmitEditing={onSubmit}
                    style={styles.input}
                />
            </ValueBox>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1 },
    input: { minHeight: sizes.touchTarget }
});
