import { Switch } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
    value: boolean;
    onChange: (value: boolean) => void;
    isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
    const { colors } = useTheme();
    // react-native-web reads the colour of the active thumb from a prop that the native switch ignores.
    const thumbProps = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
    return (
        <ListRow {...rowProps}>
            <Switch
                accessible
                aria-label={rowProps.title}
                value={value}
                onValueChange={onChange}
                disabled={isDisabled}
                trackColor={{ false: colors.borderStrong, true: colors.accent }}
                {...thumbProps}
            />
        </ListRow>
    );
}
