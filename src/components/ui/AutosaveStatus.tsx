import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { textVariants } from '@/constants/typography';
import type { SaveStatus } from '@/services/records/RecordEditor';

import { FieldError } from './FieldError';
import { Notice } from './Notice';
import { Text } from './Text';

interface AutosaveStatusProps {
    /** The result of `useRecordEditor`. */
    editor: { saveStatus: SaveStatus; validationMessage: string | null; saveDraft: () => Promise<void> };
}

export function AutosaveStatus({ editor: { saveStatus, validationMessage, saveDraft } }: AutosaveStatusProps) {
    const { t } = useTranslation();
    if (saveStatus === 'failed') {
        return (
            <Notice
                isError
                text={t('common.notSaved')}
                action={{ label: t('common.save'), onPress: () => void saveDraft() }}
            />
        );
    }
    if (validationMessage) {
        return <FieldError message={validationMessage} />;
    }
    return (
        <Text
            variant="caption"
            tone="textMuted"
            style={styles.status}
        >
            {saveStatus === 'saved' ? t('common.saved') : ''}
        </Text>
    );
}

const styles = StyleSheet.create({ status: { minHeight: textVariants.caption.lineHeight, textAlign: 'right' } });
