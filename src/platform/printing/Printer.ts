export interface Printer {
    /** Opens the system's print dialog. Cancelling it is not an error. */
    printHtml: (html: string) => Promise<void>;
    /** Opens the share sheet with a PDF of `html`. Null where the print dialog itself saves PDFs. */
    sharePdf: ((html: string, fileName: string) => Promise<void>) | null;
}
