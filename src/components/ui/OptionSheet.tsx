import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { RowCard } from './Card';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Subtitle } from './Subtitle';
import { Text } from './Text';

export interface Option<Value> {
    value: Value;
    label: string;
    description?: string;
    icon?: IconName;
    color?: string;
    isDestructive?: boolean;
}

interface OptionSheetProps<Value> {
    title: string;
    options: Option<Value>[];
    /** Without it the sheet is a menu of actions. */
    selectedValue?: Value;
    onSelect: (value: Value) => void;
    onClose: () => void;
}

/** A list of choices or actions that closes when one is selected. */
export function OptionSheet<Value>({ title, options, selectedValue, onSelect, onClose }: OptionSheetProps<Value>) {
    const isMenu = selectedValue === undefined;

    function selectValue(value: Value) {
        onClose();
        onSelect(value);
    }

    return (
        <Sheet
            title={title}
            onClose={onClose}
        >
            <RowCard>
                {options.map(({ value, label, description, icon, color, isDestructive }, index) => (
                    <Row
                        key={index}
                        role={isMenu ? 'button' : 'radio'}
                        aria-checked={isMenu ? undefined : value === selectedValue}
                        onPress={() => selectValue(value)}
                    >
                        {icon && (
                            <Icon
                                name={icon}
                                size={18}
                                tone={isDestructive ? 'danger' : 'textMuted'}
                            />
                        )}
                        {color && (
                            <ColorDot
                                color={color}
                                size={10}
                            />
                        )}
                        <View style={styles.texts}>
                            <Text tone={isDestructive ? 'danger' : 'text'}>{label}</Text>
                            <Subtitle text={description} />
                        </View>
                        {value === selectedValue && (
                            <Icon
                                name="check"
                                tone="accentText"
                            />
                        )}
                    </Row>
                ))}
            </RowCard>
        </Sheet>
    );
}

const styles = StyleSheet.create({ texts: { flex: 1, paddingVertical: spacing.small } });
