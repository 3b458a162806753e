import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Subtitle } from '@/components/ui/Subtitle';
import { Text } from '@/components/ui/Text';
import type { Connection } from '@protocol/sharing';

/** The avatar and name at the start of a person's row. */
export function PersonLabel({ connection, subtitle }: { connection: Connection; subtitle?: string }) {
    return (
        <>
            <Avatar
                userId={connection.peerId}
                name={connection.displayName}
            />
            <View style={styles.texts}>
                <Text numberOfLines={2}>{connection.displayName}</Text>
                <Subtitle text={subtitle} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({ texts: { flex: 1, paddingVertical: 10 } });
