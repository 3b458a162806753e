import { mergeStrokes } from '@/domain/ink/strokeEdits';
import type { InkDocument } from '@/schemas/ink/inkDocument';

import type { InkEditor } from './InkEditor';

/** Adds the strokes of `otherDocument` to the page. Resolves to true once they are saved, and the conflict can go. */
export async function mergeInkConflict(editor: InkEditor, otherDocument: InkDocument): Promise<boolean> {
    const { status, document } = editor.store.getState();
    if (status !== 'ready') {
        return false;
    }
    editor.editDocument({ strokes: mergeStrokes(document.strokes, otherDocument.strokes) });
    await editor.saveDocument();
    return editor.store.getState().saveStatus !== 'failed';
}
