import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { radii, sizes } from '@/constants/layout';

import { Icon } from './Icon';

const offsetsByKey: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

interface ReorderHandleProps {
    itemName: string;
    /** Called with -1 or 1 for a screen reader action or an arrow key. The enclosing `Sortable.Grid` reports drags. */
    onMove: (offset: number) => void;
}

export function ReorderHandle({ itemName, onMove }: ReorderHandleProps) {
    const { t } = useTranslation();

    function handleKeyDown(event: KeyboardEvent) {
        const offset = offsetsByKey[event.key];
        if (offset) {
            event.preventDefault();
            onMove(offset);
        }
    }

    return (
        <Sortable.Handle>
            <View
                accessible
                role="button"
                aria-label={t('common.reorder', { name: itemName })}
                accessibilityActions={[
                    { name: 'moveUp', label: t('common.moveUp') },
                    { name: 'moveDown', label: t('common.moveDown') }
                ]}
                onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
                style={styles.handle}
                {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
            >
                <Icon
                    name="menu"
                    size={16}
                />
            </View>
        </Sortable.Handle>
    );
}

const styles = StyleSheet.create({
    handle: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.segment
    }
});
