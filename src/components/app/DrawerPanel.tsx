import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalendarToggles } from '@/components/externalCalendars/CalendarToggles';
import { SharedCalendarToggle } from '@/components/sharing/SharedCalendarToggle';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/layout';
import { useAllCategories } from '@/hooks/settings/useCategories';
import { useSetting, useUpdateSettings } from '@/hooks/settings/useSetting';
import { useConnections } from '@/hooks/sharing/useConnections';

import { DrawerBanner } from './DrawerBanner';
import { DrawerLink, DrawerToggle } from './DrawerRows';

export function DrawerPanel() {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const updateSettings = useUpdateSettings();
    const hiddenCategoryNames = useSetting('hiddenCategoryNames');
    const invitations = useConnections()?.filter(
        ({ status, inviteDirection }) => status === 'pending' && inviteDirection === 'received'
    );
    // One toggle covers the event and task categories that share a name.
    const categories = uniqBy(
        useAllCategories()?.filter(({ kind }) => kind === 'event' || kind === 'task'),
        'name'
    );
    return (
        <View
            testID="drawer"
            style={styles.panel}
        >
            <DrawerBanner />
            <ScrollView
                contentContainerStyle={[
                    styles.content,
                    { paddingBottom: insets.bottom + spacing.gutter, marginLeft: insets.left }
                ]}
            >
                <SectionTitle title={t('calendar.drawer.categories')} />
                {categories.map(({ name, color }) => (
                    <DrawerToggle
                        key={name}
                        label={name}
                        color={color}
                        isChecked={!hiddenCategoryNames.includes(name)}
                        onToggle={() => updateSettings({ hiddenCategoryNames: xor(hiddenCategoryNames, [name]) })}
                    />
                ))}
                <CalendarToggles />
                <SharedCalendarToggle />
                <View style={styles.spacer} />
                <DrawerLink
                    icon="bell"
                    label={t('reminders.title')}
                    onPress={() => navigation.navigate('Reminders')}
                />
                <DrawerLink
                    icon="users"
                    label={
                        invitations?.length
                            ? t('sharing.titleWithRequests', { count: invitations.length })
                            : t('sharing.title')
                    }
                    onPress={() => navigation.navigate('Connections')}
                />
                <DrawerLink
                    icon="star"
                    label={t('premium.title')}
                    onPress={() => navigation.navigate('Premium')}
                />
                <DrawerLink
                    icon="settings"
                    label={t('settings.title')}
                    onPress={() => navigation.navigate('Settings')}
                />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1 },
    content: { flexGrow: 1, paddingTop: spacing.gap, paddingHorizontal: spacing.gutter },
    spacer: { flexGrow: 1, minHeight: spacing.section }
});
