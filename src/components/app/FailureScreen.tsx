import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { palette } from '@/constants/palette';
import { darkTheme, lightTheme } from '@/constants/theme';
import { NewerDatabaseError } from '@/database/migrations/runMigrations';
import { ThemeContext } from '@/hooks/ui/useTheme';
import { DatabaseLockedError } from '@/platform/sql/SqlConnection';

const failureIcons = {
    unexpected: 'alert-triangle',
    databaseUnavailable: 'database',
    databaseLocked: 'copy',
    databaseNewer: 'download-cloud'
} as const;

type Failure = keyof typeof failureIcons;

export function getStartupFailure(error: unknown): Failure {
    if (error instanceof DatabaseLockedError) {
        return 'databaseLocked';
    }
    return error instanceof NewerDatabaseError ? 'databaseNewer' : 'databaseUnavailable';
}

/** Uses none of the app's services, which may be what failed. */
export function FailureScreen({ failure, onRetry }: { failure: Failure; onRetry: () => void }) {
    const { t } = useTranslation();
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <ThemeContext value={theme}>
            <View style={[styles.screen, { backgroundColor: theme.colors.background }]}>
                <EmptyState
                    icon={failureIcons[failure]}
                    iconColor={palette.amber}
                    title={t(`common.errors.${failure}.title`)}
                    message={t(`common.errors.${failure}.message`)}
                    action={{ label: t('common.retry'), onPress: onRetry }}
                />
            </View>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
