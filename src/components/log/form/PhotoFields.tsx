import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';

import { PhotoImage } from '../photos/PhotoImage';

import type { LogFieldsProps } from './LogFieldsProps';

export function PhotoFields({ control }: LogFieldsProps) {
    const photoKey = useWatch({ control, name: 'photoKey' });
    return (
        <View style={styles.preview}>
            <PhotoImage photoKey={photoKey} />
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { height: 120, overflow: 'hidden', borderRadius: radii.field }
});
