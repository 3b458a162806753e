export const ink = {
    title: 'Handwriting',
    page_one: 'Handwriting, {{count}} stroke',
    page_other: 'Handwriting, {{count}} strokes',
    thumbnail: 'Preview of the handwriting',
    readOnly: 'Edit on a tablet or computer',
    tools: { pen: 'Pen', highlighter: 'Highlighter', eraser: 'Eraser' },
    selectedTool: '{{name}}, selected',
    defaultColor: 'Default ink',
    width: 'Width',
    sizes: { fine: 'Fine', medium: 'Medium', broad: 'Broad' },
    undo: 'Undo last change',
    redo: 'Redo last change',
    fullScreen: 'Full screen',
    leaveFullScreen: 'Leave full screen',
    options: 'Page options',
    paper: 'Paper',
    papers: { ruled: 'Ruled', plain: 'Plain' },
    fingerDrawing: 'Draw with a finger',
    fingerDrawingHint: 'When this is off, fingers scroll the page.',
    clear: 'Wipe the page',
    discarded: 'Handwriting discarded',
    tooLarge: 'A page holds at most {{limit}} MB of handwriting. Erase some to save it.',
    problems: {
        missing: {
            title: 'Handwriting is on its way',
            message: 'It appears here once this device and the one it was written on have synced.'
        },
        newer: { title: 'Update Fernday', message: 'This handwriting was saved by a newer version of the app.' },
        corrupt: {
            title: 'This handwriting cannot be opened',
            message: 'Its file is damaged. It may still open on another device.'
        }
    },
    conflict: {
        title: 'Another version of this page',
        message: 'It was written on in two places at once. Merge to add these strokes to the page.',
        merge: 'Merge',
        discard: 'Discard'
    }
} as const;
