import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/constants/layout';
import { palette, paletteColorNames } from '@/constants/palette';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A narrow screen wraps whole groups, so that its rows are equally long. */
const SWATCHES_PER_GROUP = 4;

export function ColorPicker({ value, onChange }: { value: string; onChange: (color: string) => void }) {
    const { t } = useTranslation();
    return (
        <View
            role="radiogroup"
            aria-label={t('common.color')}
            style={styles.row}
        >
            {chunk(paletteColorNames, SWATCHES_PER_GROUP).map((names) => (
                <View
                    key={names[0]}
                    style={styles.group}
                >
                    {names.map((name) => (
                        <Touchable
                            key={name}
                            role="radio"
                            aria-label={t(`common.colors.${name}`)}
                            aria-checked={palette[name] === value}
                            onPress={() => onChange(palette[name])}
                            style={styles.target}
                        >
                            <View style={[styles.swatch, { backgroundColor: palette[name] }]}>
                                {palette[name] === value && (
                                    <Icon
                                        name="check"
                                        size={18}
                                        tone="onFill"
                                    />
                                )}
                            </View>
                        </Touchable>
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap' },
    group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
    target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 5, borderRadius: radii.round },
    swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round }
});
