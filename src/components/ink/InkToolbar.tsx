import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useLayout } from '@/hooks/ui/useLayout';
import { type InkTool, inkTools } from '@/schemas/ink/inkPreferences';
import type { InkEditor } from '@/services/ink/InkEditor';

import { BrushPicker } from './BrushPicker';
import { InkOptionsSheet } from './InkOptionsSheet';

const toolIcons: Record<InkTool, IconName> = { pen: 'edit-3', highlighter: 'marker', eraser: 'eraser' };

interface InkToolbarProps {
    editor: InkEditor;
    tool: InkTool;
    isFullScreen: boolean;
    onSelectTool: (tool: InkTool) => void;
    onToggleFullScreen: () => void;
}

export function InkToolbar({
    editor,
    tool: selectedTool,
    isFullScreen,
    onSelectTool,
    onToggleFullScreen
}: InkToolbarProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const isSingleRow = useLayout().isWide && isFullScreen;
    const canUndo = useStore(editor.store, (state) => state.undoStack.length > 0);
    const canRedo = useStore(editor.store, (state) => state.redoStack.length > 0);
    const [areOptionsOpen, setAreOptionsOpen] = useState(false);

    function getToolLabel(tool: InkTool) {
        const name = t(`ink.tools.${tool}`);
        return tool === selectedTool ? t('ink.selectedTool', { name }) : name;
    }

    return (
        <View
            role="toolbar"
            aria-label={t('ink.title')}
            style={styles.toolbar}
        >
            <View style={styles.row}>
                <View style={styles.row}>
                    {inkTools.map((tool) => (
                        <IconButton
                            key={tool}
                            icon={toolIcons[tool]}
                            variant={tool === selectedTool ? 'selected' : 'filled'}
                            label={getToolLabel(tool)}
                            onPress={() => onSelectTool(tool)}
                        />
                    ))}
                </View>
                {isSingleRow && <BrushPicker tool={selectedTool} />}
                <View style={styles.row}>
                    <IconButton
                        icon="corner-up-left"
                        label={t('ink.undo')}
                        isDisabled={!canUndo}
                        onPress={editor.undoEdit}
                    />
                    <IconButton
                        icon="corner-up-right"
                        label={t('ink.redo')}
                        isDisabled={!canRedo}
                        onPress={editor.redoEdit}
                    />
                    <IconButton
                        icon="sliders"
                        label={t('ink.options')}
                        onPress={() => setAreOptionsOpen(true)}
                    />
                    <IconButton
                        icon={isFullScreen ? 'minimize-2' : 'maximize-2'}
                        label={isFullScreen ? t('ink.leaveFullScreen') : t('ink.fullScreen')}
                        onPress={onToggleFullScreen}
                    />
                </View>
            </View>
            {!isSingleRow && <BrushPicker tool={selectedTool} />}
            {areOptionsOpen && (
                <InkOptionsSheet
                    editor={editor}
                    onClose={() => setAreOptionsOpen(false)}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    toolbar: {
        padding: spacing.tight,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
        backgroundColor: colors.surface
    },
    row: { flexDirection: 'row', justifyContent: 'space-between' }
}));
