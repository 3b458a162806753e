import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

const SIZE = 22;

/** The mark of a checkbox or radio button. The control around it carries the role and state. */
export function CheckCircle({ isChecked, color }: { isChecked: boolean; color: string }) {
    return (
        <View style={[styles.circle, { borderColor: color }, isChecked && { backgroundColor: color }]}>
            {isChecked && (
                <Icon
                    name="check"
                    size={14}
                    tone="onFill"
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: {
        width: SIZE,
        height: SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: SIZE / 2
    }
});
