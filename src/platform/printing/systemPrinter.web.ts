import type { Printer } from './Printer';

export const systemPrinter: Printer = {
    // On the web expo-print prints the app's own page, so the document goes into a hidden frame.
    async printHtml(html) {
        const frame = document.createElement('iframe');
        frame.hidden = true;
        frame.srcdoc = html;
        await new Promise((resolve) => {
            frame.addEventListener('load', resolve);
            document.body.append(frame);
        });
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
    },
    sharePdf: null
};
