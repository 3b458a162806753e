import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Day } from '@/schemas/fields';
import { type LogType, logTypes } from '@/schemas/log/logType';

import { LogTypeIcon } from './LogTypeIcon';
import { LogEntrySheet } from './form/LogEntrySheet';

export function QuickAddLog({ day, onClose }: { day: Day; onClose: () => void }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const [selectedType, setSelectedType] = useState<LogType | null>(null);

    return (
        <View style={styles.grid}>
            {logTypes.map((type) => (
                <Touchable
                    key={type}
                    onPress={() => setSelectedType(type)}
                    style={styles.tile}
                >
                    <LogTypeIcon
                        type={type}
                        size={40}
                    />
                    <Text
                        isCompact
                        variant="secondary"
                        style={styles.label}
                    >
                        {t(`log.types.${type}`)}
                    </Text>
                </Touchable>
            ))}
            {selectedType && (
                <LogEntrySheet
                    request={{ type: selectedType, day }}
                    onClose={onClose}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
    tile: {
        flexBasis: '30%',
        flexGrow: 1,
        alignItems: 'center',
        gap: 6,
        paddingVertical: spacing.card,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.border
    },
    label: { textAlign: 'center' }
}));
