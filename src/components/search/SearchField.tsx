import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { radii, sizes, spacing } from '@/constants/layout';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

interface SearchFieldProps {
    label: string;
    value: string;
    onChange: (query: string) => void;
    autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[styles.field, isFocused && styles.focused]}>
            <Icon
                name="search"
                size={18}
            />
            <TextInput
                role="searchbox"
                label={label}
                value={value}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                autoFocus={autoFocus}
                autoCapitalize="none"
                autoCorrect={false}
                maxLength={MAX_TITLE_LENGTH}
                returnKeyType="search"
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    icon="x"
                    tone="textMuted"
                    label={t('search.clear')}
                    onPress={() => onChange('')}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.small,
        paddingLeft: 12,
        borderRadius: radii.field,
        backgroundColor: colors.surfaceMuted
    },
    focused: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
    input: { flex: 1, minHeight: sizes.touchTarget }
}));
