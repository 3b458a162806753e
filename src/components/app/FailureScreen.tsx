import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';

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
            <ScrollView
                style={{ backgroundColor: theme.colors.background }}
                contentContainerStyle={styles.content}
            >
                <EmptyState
                    icon={failureIcons[failure]}
                    iconColor={palette.amber}
                    title={t(`common.errors.${failure}.title`)}
                    message={t(`common.errors.${failure}.message`)}
                    action={{ label: t('common.retry'), onPress: onRetry }}
                />
            </ScrollView>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
