import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { SectionTitle } from './SectionTitle';
import { TextButton } from './TextButton';

/** A `SectionTitle` that ends in a text button, at the height of a plain one. */
export function SectionAction({ title, label, onPress }: { title: string; label: string; onPress: () => void }) {
    return (
        <View style={styles.title}>
            <SectionTitle title={title}>
                <TextButton
                    variant="secondary"
                    label={label}
                    onPress={onPress}
                />
            </SectionTitle>
        </View>
    );
}

const styles = StyleSheet.create({
    title: { marginVertical: -spacing.gap }
});
