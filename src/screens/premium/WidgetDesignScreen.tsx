import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SwatchPicker } from '@/components/premium/SwatchPicker';
import { UnlockFooter } from '@/components/premium/UnlockFooter';
import { WidgetPreviews } from '@/components/premium/WidgetPreviews';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackScreen } from '@/components/ui/StackScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { sizes, spacing } from '@/constants/layout';
import { getWidgetPalette } from '@/domain/widgets/getWidgetPalette';
import { usePremium } from '@/hooks/premium/usePremium';
import { usePremiumChoice } from '@/hooks/premium/usePremiumChoice';
import { useTheme } from '@/hooks/ui/useTheme';
import { useAppServices } from '@/hooks/useAppServices';
import { widgetDesigns } from '@/schemas/premium/premiumSettings';

type Placement = 'iosHome' | 'iosLock' | 'androidHome';

const placements = Platform.select<Placement[]>({
    ios: ['iosHome', 'iosLock'],
    android: ['androidHome'],
    default: []
});

export function WidgetDesignScreen() {
    const { t } = useTranslation();
    const { mode } = useTheme();
    const { settingsStore } = useAppServices().premium;
    const { colorTheme, showsWeightOnLockScreen } = usePremium((state) => state);
    const { value: design, chooseValue, isLocked } = usePremiumChoice('widgetDesign');

    const swatches = widgetDesigns.map((value) => {
        const { background, accent } = getWidgetPalette(value, colorTheme, mode);
        return {
            value,
            name: t(`widgets.designs.${value}`),
            fillColor: background,
            markColor: accent,
            isLocked: isLocked(value)
        };
    });

    return (
        <StackScreen
            title={t('widgets.title')}
            footer={isLocked(design) && <UnlockFooter />}
        >
            <ScrollContent
                maxWidth={sizes.maxFormWidth}
                bottomClearance={spacing.gutter}
            >
                <SwatchPicker
                    label={t('widgets.title')}
                    swatches={swatches}
                    selectedValue={design}
                    columnCount={swatches.length}
                    onSelect={chooseValue}
                />
                <WidgetPreviews design={design} />
                {placements.includes('iosLock') && (
                    <RowCard>
                        <SwitchRow
                            title={t('widgets.lockScreenWeight')}
                            subtitle={t('widgets.lockScreenWeightHint')}
                            value={showsWeightOnLockScreen}
                            onChange={(value) => settingsStore.setState({ showsWeightOnLockScreen: value })}
                        />
                    </RowCard>
                )}
                <SectionTitle title={t('widgets.instructions.title')} />
                {placements.length === 0 ? (
                    <Notice
                        icon="smartphone"
                        text={t('widgets.instructions.desktop')}
                    />
                ) : (
                    <RowCard>
                        {placements.map((placement) => (
                            <ListRow
                                key={placement}
                                icon={placement === 'iosLock' ? 'lock' : 'smartphone'}
                                title={t(`widgets.instructions.${placement}.title`)}
                                subtitle={t(`widgets.instructions.${placement}.steps`)}
                            />
                        ))}
                    </RowCard>
                )}
            </ScrollContent>
        </StackScreen>
    );
}
