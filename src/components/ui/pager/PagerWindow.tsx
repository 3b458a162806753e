import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerWindowProps } from './PagerProps';

export function PagerWindow({ slotIndex, onSlotChange, children }: PagerWindowProps) {
    const pagerRef = useRef<PagerView>(null);
    const visibleSlotIndex = useRef(slotIndex);
    const [initialSlotIndex] = useState(slotIndex);

    useEffect(() => {
        if (slotIndex !== visibleSlotIndex.current) {
            visibleSlotIndex.current = slotIndex;
            pagerRef.current?.setPageWithoutAnimation(slotIndex);
        }
    }, [slotIndex]);

    function handlePageSelected(position: number) {
        // The native pager also reports its initial page and pages set by code.
        if (position !== visibleSlotIndex.current) {
            visibleSlotIndex.current = position;
            onSlotChange(position);
        }
    }

    return (
        <PagerView
            ref={pagerRef}
            testID="pager"
            initialPage={initialSlotIndex}
            onPageSelected={({ nativeEvent }) => handlePageSelected(nativeEvent.position)}
            style={styles.pager}
        >
            {children.map((page, index) => (
                <View
                    key={index}
                    collapsable={false}
                >
                    {page}
                </View>
            ))}
        </PagerView>
    );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
