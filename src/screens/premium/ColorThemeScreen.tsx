import { useTranslation } from 'react-i18next';

import { SwatchPicker } from '@/components/premium/SwatchPicker';
import { ThemePreview } from '@/components/premium/ThemePreview';
import { UnlockFooter } from '@/components/premium/UnlockFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackScreen } from '@/components/ui/StackScreen';
import { sizes, spacing } from '@/constants/layout';
import { colorThemeNames, getColorTheme } from '@/constants/theme';
import { usePremiumChoice } from '@/hooks/premium/usePremiumChoice';
import { ThemeContext, useTheme } from '@/hooks/ui/useTheme';

export function ColorThemeScreen() {
    const { t } = useTranslation();
    const { mode } = useTheme();
    const { value: colorTheme, chooseValue, isLocked } = usePremiumChoice('colorTheme');

    const swatches = colorThemeNames.map((value) => {
        const { accent, onAccent } = getColorTheme(value)[mode].colors;
        return {
            value,
            name: t(`premium.theme.names.${value}`),
            fillColor: accent,
            markColor: onAccent,
            isLocked: isLocked(value)
        };
    });

    // The whole screen takes the chosen theme, which previews a locked one.
    return (
        <ThemeContext value={getColorTheme(colorTheme)[mode]}>
            <StackScreen
                title={t('premium.theme.title')}
                footer={isLocked(colorTheme) && <UnlockFooter />}
            >
                <ScrollContent
                    maxWidth={sizes.maxFormWidth}
                    bottomClearance={spacing.gutter}
                >
                    <SwatchPicker
                        label={t('premium.theme.title')}
                        swatches={swatches}
                        selectedValue={colorTheme}
                        columnCount={3}
                        onSelect={chooseValue}
                    />
                    <SectionTitle title={t('premium.theme.preview')} />
                    <ThemePreview />
                </ScrollContent>
            </StackScreen>
        </ThemeContext>
    );
}
