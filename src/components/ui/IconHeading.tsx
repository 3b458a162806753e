import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

export interface IconHeadingProps {
    icon: IconName;
    /** Defaults to the accent. */
    iconColor?: string;
    title: string;
    message: string;
}

/** A large icon above a centred title and message. */
export function IconHeading({ icon, iconColor, title, message }: IconHeadingProps) {
    return (
        <View style={styles.heading}>
            <IconSquare
                icon={icon}
                color={iconColor}
                size={72}
            />
            <Text
                role="heading"
                variant="title"
                style={[styles.text, styles.title]}
            >
                {title}
            </Text>
            <Text
                tone="textMuted"
                style={styles.text}
            >
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        width: '100%',
        maxWidth: 320,
        alignSelf: 'center',
        alignItems: 'center',
        gap: 6,
        paddingTop: spacing.small,
        paddingBottom: spacing.gutter
    },
    title: { marginTop: spacing.gap },
    text: { width: '100%', textAlign: 'center' }
});
