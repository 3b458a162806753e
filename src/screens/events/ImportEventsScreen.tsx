import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImportPreviewForm } from '@/components/events/ImportPreviewForm';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/layout';
import { useIcsImport } from '@/hooks/events/useIcsImport';

export function ImportEventsScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { stage, chooseFile, importEvents } = useIcsImport();

    function renderStage() {
        switch (stage.name) {
            case 'choosing':
                return (
                    <>
                        {stage.errorMessage && (
                            <Notice
                                isError
                                text={stage.errorMessage}
                            />
                        )}
                        <EmptyState
                            icon="download"
                            title={t('events.import.introTitle')}
                            message={t('events.import.introMessage')}
                            action={{
                                label: t('events.import.chooseFile'),
                                icon: 'file',
                                onPress: () => void chooseFile()
                            }}
                        />
                    </>
                );
            case 'reading':
            case 'importing':
                return (
                    <Card style={styles.progress}>
                        <Text weight="medium">{t(`events.import.${stage.name}`)}</Text>
                        <ProgressBar
                            label={t(`events.import.${stage.name}`)}
                            progress={stage.progress}
                        />
                    </Card>
                );
            case 'previewing':
                return (
                    <ImportPreviewForm
                        fileName={stage.fileName}
                        preview={stage.preview}
                        onImport={(choices) => void importEvents(stage.preview, choices)}
                        onChooseFile={() => void chooseFile()}
                    />
                );
            case 'finished':
                return (
                    <EmptyState
                        icon="check"
                        title={t('events.import.finishedTitle', { count: stage.eventCount })}
                        message={t('events.import.finishedMessage')}
                        action={{
                            label: t('common.done'),
                            onPress: () => navigation.dispatch(StackActions.popToTop())
                        }}
                    />
                );
        }
    }

    return (
        <StackScreen title={t('events.import.title')}>
            <ScrollContent maxWidth={sizes.maxFormWidth}>{renderStage()}</ScrollContent>
        </StackScreen>
    );
}

const styles = StyleSheet.create({ progress: { gap: spacing.gap } });
