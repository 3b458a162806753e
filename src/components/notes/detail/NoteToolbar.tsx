import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/layout';
import { type MarkdownFormat, markdownFormats } from '@/domain/notes/markdownEdits';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const formatIcons: Record<MarkdownFormat, IconName> = {
    heading: 'type',
    bold: 'bold',
    italic: 'italic',
    bulletList: 'list',
    numberedList: 'format-list-numbered',
    checklist: 'check-square'
};

interface NoteToolbarProps {
    isEditing: boolean;
    onFormat: (format: MarkdownFormat) => void;
    onEdit: () => void;
    onRead: () => void;
    /** Shown above the bar. */
    children: ReactNode;
}

/** The bar at the bottom of a note, which rises with the keyboard. */
export function NoteToolbar({ isEditing, onFormat, onEdit, onRead, children }: NoteToolbarProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
            {children}
            <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
                <View
                    role="toolbar"
                    aria-label={t('notes.format.toolbar')}
                    style={styles.controls}
                >
                    {isEditing ? (
                        <>
                            <ScrollView
                                horizontal
                                keyboardShouldPersistTaps="always"
                                showsHorizontalScrollIndicator={false}
                            >
                                {markdownFormats.map((format) => (
                                    <IconButton
                                        key={format}
                                        icon={formatIcons[format]}
                                        variant="plain"
                                        label={t(`notes.format.${format}`)}
                                        onPress={() => onFormat(format)}
                                    />
                                ))}
                            </ScrollView>
                            <Chip
                                isHighlighted
                                icon="check"
                                label={t('common.done')}
                                onPress={onRead}
                            />
                        </>
                    ) : (
                        <Chip
                            isHighlighted
                            icon="edit-2"
                            label={t('notes.actions.edit')}
                            onPress={onEdit}
                        />
                    )}
                </View>
            </View>
        </KeyboardStickyView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    controls: {
        width: '100%',
        maxWidth: sizes.maxListWidth,
        alignSelf: 'center',
        flexDirection: 'row',
        justifyContent: 'flex-end',
        gap: spacing.tight,
        paddingVertical: 2,
        paddingLeft: spacing.small,
        paddingRight: spacing.gutter
    }
}));
