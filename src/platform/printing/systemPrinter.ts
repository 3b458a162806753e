import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { z } from 'zod';

import type { Printer } from './Printer';

/** In points. iOS ignores the margins of the CSS `@page` rule. */
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

/** iOS rejects with this code when the user closes the print dialog. */
const cancellationSchema = z.object({ code: z.literal('ERR_PRINT_INCOMPLETE') });

export const systemPrinter: Printer = {
    async printHtml(html) {
        try {
            await printAsync({ html, margins });
        } catch (error) {
            if (!cancellationSchema.safeParse(error).success) {
                throw error;
            }
        }
    },
    async sharePdf(html, fileName) {
        const { uri } = await printToFileAsync({ html, margins });
        const namedFile = new File(Paths.cache, fileName);
        await new File(uri).move(namedFile, { overwrite: true });
        await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    }
};
