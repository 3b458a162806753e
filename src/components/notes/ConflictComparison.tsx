import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { breakpoints, spacing } from '@/constants/layout';
import { type ConflictChoice, findOriginText } from '@/database/notes/conflictCopyRepository';
import { syncedTables } from '@/database/records/syncedTables';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { ConflictOrigin } from '@/schemas/notes/note';

function VersionCard({ title, text, children }: { title: string; text: string; children: ReactNode }) {
    const { t } = useTranslation();
    return (
        <Card
            role="group"
            aria-label={title}
            style={styles.version}
        >
            <Text
                role="heading"
                variant="secondary"
                weight="medium"
                tone="textMuted"
            >
                {title}
            </Text>
            <Text
                selectable
                tone={text ? 'text' : 'textMuted'}
                style={styles.text}
            >
                {text || t('notes.conflict.noText')}
            </Text>
            {children}
        </Card>
    );
}

interface ConflictComparisonProps {
    origin: ConflictOrigin;
    copyText: string;
    onChoose: (choice: ConflictChoice) => void;
}

export function ConflictComparison({ origin, copyText, onChoose }: ConflictComparisonProps) {
    const { t } = useTranslation();
    const linkTo = useLinkTo();
    const originText = useDatabaseQuery({
        queryKey: ['conflictOriginText', origin],
        tables: [syncedTables[origin.type].table],
        query: (orm) => findOriginText(orm, origin)
    });
    if (originText === undefined) {
        return null;
    }
    return (
        <ScrollContent maxWidth={breakpoints.twoPanes}>
            <Notice
                icon="git-branch"
                text={originText ? t('notes.conflict.explanation') : t('notes.conflict.originMissing')}
                action={
                    originText
                        ? { label: t('notes.conflict.openOrigin'), onPress: () => linkTo(originText.path) }
                        : undefined
                }
            />
            <View style={styles.versions}>
                {originText && (
                    <VersionCard
                        title={t(`notes.conflict.origins.${origin.type}`)}
                        text={originText.text}
                    >
                        <Button
                            variant="secondary"
                            label={t('notes.conflict.keepOrigin')}
                            onPress={() => onChoose('origin')}
                        />
                    </VersionCard>
                )}
                <VersionCard
                    title={t('notes.conflict.label')}
                    text={copyText}
                >
                    <Button
                        variant="secondary"
                        label={t('notes.conflict.keepCopy')}
                        onPress={() => onChoose('copy')}
                    />
                </VersionCard>
            </View>
            {originText ? (
                <Button
                    label={t('notes.conflict.keepBoth')}
                    onPress={() => onChoose('both')}
                />
            ) : (
                <Button
                    variant="danger"
                    label={t('notes.conflict.discardCopy')}
                    onPress={() => onChoose('origin')}
                />
            )}
        </ScrollContent>
    );
}

const styles = StyleSheet.create({
    versions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
    version: { flexGrow: 1, flexBasis: 280, gap: spacing.gap },
    text: { flexGrow: 1 }
});
