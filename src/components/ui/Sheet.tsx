import { type ReactNode, useState } from 'react';

import { useConfirmDiscard } from '@/hooks/ui/useConfirmDiscard';
import { useLayout } from '@/hooks/ui/useLayout';

import { Text } from './Text';
import { DialogFrame } from './overlays/DialogFrame';
import { Overlay } from './overlays/Overlay';
import { SheetFrame } from './overlays/SheetFrame';

const MAX_DIALOG_WIDTH = 480;

interface SheetProps {
    title: string;
    /** Replaces the heading that shows `title`. */
    header?: ReactNode;
    /** Makes dismissing ask first. */
    hasUnsavedChanges?: boolean;
    onClose: () => void;
    children: ReactNode;
}

/**
 * A bottom sheet on phones and a dialog on wide screens. It is open for as long as it is mounted.
 * `children` render through a portal, one commit after their parent, so the state of a controlled text input must
 * live inside them (`FormTextField` does this); otherwise the cursor jumps while typing.
 */
export function Sheet({ title, header, hasUnsavedChanges = false, onClose, children }: SheetProps) {
    // Changing the frame on rotation would remount the content and lose its input.
    const [isWide] = useState(useLayout().isWide);
    const confirmDiscard = useConfirmDiscard();
    const content = (
        <>
            {header ?? (
                <Text
                    role="heading"
                    variant="heading"
                >
                    {title}
                </Text>
            )}
            {children}
        </>
    );
    return (
        <Overlay onDismiss={hasUnsavedChanges ? () => confirmDiscard(onClose) : onClose}>
            {isWide ? (
                <DialogFrame
                    label={title}
                    maxWidth={MAX_DIALOG_WIDTH}
                >
                    {content}
                </DialogFrame>
            ) : (
                <SheetFrame
                    label={title}
                    canDragToClose={!hasUnsavedChanges}
                    onClose={onClose}
                >
                    {content}
                </SheetFrame>
            )}
        </Overlay>
    );
}
