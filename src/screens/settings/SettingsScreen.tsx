import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useSettingsSections } from '@/components/settings/useSettingsSections';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useLayout } from '@/hooks/ui/useLayout';

export function SettingsScreen() {
    const { t } = useTranslation();
    const styles = useStyles();
    const { hasTwoPanes } = useLayout();
    const sections = useSettingsSections();
    const [selectedIndex, setSelectedIndex] = useState(0);
    const selectedSection = sections[selectedIndex];

    if (!hasTwoPanes) {
        return (
            <StackScreen title={t('settings.title')}>
                <ScrollContent>
                    <SyncStatusCard />
                    {sections.map(({ title, content }) => (
                        <Fragment key={title}>
                            <SectionTitle title={title} />
                            {content}
                        </Fragment>
                    ))}
                </ScrollContent>
            </StackScreen>
        );
    }
    return (
        <StackScreen title={t('settings.title')}>
            <View style={styles.panes}>
                <ScrollView
                    style={styles.list}
                    contentContainerStyle={styles.listContent}
                >
                    <SyncStatusCard />
                    <RowCard>
                        {sections.map(({ title, icon, color }, index) => (
                            <ListRow
                                key={title}
                                icon={icon}
                                iconColor={color}
                                title={title}
                                isSelected={index === selectedIndex}
                                onPress={() => setSelectedIndex(index)}
                            />
                        ))}
                    </RowCard>
                </ScrollView>
                <ScrollContent key={selectedIndex}>
                    <Text
                        role="heading"
                        variant="title"
                        style={styles.heading}
                    >
                        {selectedSection?.title}
                    </Text>
                    {selectedSection?.content}
                </ScrollContent>
            </View>
        </StackScreen>
    );
}

const useStyles = createThemedStyles((colors) => ({
    panes: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
    list: { flexGrow: 0, flexShrink: 0, width: 380, borderRightWidth: 1, borderRightColor: colors.border },
    listContent: { gap: spacing.gap, padding: spacing.gutter },
    heading: { paddingTop: spacing.gutter, paddingLeft: spacing.tight }
}));
