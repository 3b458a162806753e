import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { LogType } from '@/schemas/log/logType';

import { LogTypeIcon } from '../LogTypeIcon';

/** The type's icon and name, followed by the date and time fields in `children`. */
export function LogSheetHeader({ type, children }: { type: LogType; children: ReactNode }) {
    const { t } = useTranslation();
    return (
        <View style={styles.header}>
            <LogTypeIcon type={type} />
            <Text
                role="heading"
                variant="heading"
                style={styles.title}
            >
                {t(`log.types.${type}`)}
            </Text>
            <View style={styles.header}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
    title: { flexGrow: 1 }
});
