/** Wraps each list of content lines in a VEVENT, and all of them in a calendar. */
export function buildIcsFile(...events: string[][]): string {
    const lines = events.flatMap((eventLines) => ['BEGIN:VEVENT', ...eventLines, 'END:VEVENT']);
    return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}
