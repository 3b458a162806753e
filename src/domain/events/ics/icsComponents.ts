import ICAL from 'ical.js';
import { z } from 'zod';

/** A property in jCal form (RFC 7265): name, parameters, value type, then the values. */
const propertySchema = z.tuple([z.string(), z.record(z.string(), z.unknown()), z.string()], z.unknown());
const leafComponentSchema = z.tuple([z.string(), z.array(propertySchema), z.array(z.unknown())]);
const componentSchema = z.tuple([z.string(), z.array(propertySchema), z.array(leafComponentSchema)]);

export type IcsProperty = z.infer<typeof propertySchema>;
export type IcsComponent = z.infer<typeof componentSchema>;
type AnyComponent = z.infer<typeof leafComponentSchema>;

export type IcsFileProblem = 'notCalendar' | 'incomplete' | 'tooLarge';

export type SkipReason =
    | 'malformed'
    | 'notEvent'
    | 'cancelled'
    | 'invalidDate'
    | 'endBeforeStart'
    | 'unknownTimeZone'
    | 'invalidRule'
    | 'tooFrequent'
    | 'tooLongToRepeat'
    | 'textTooLong';

/** The file as a whole cannot be imported. */
export class IcsFileError extends Error {
    constructor(readonly problem: IcsFileProblem) {
        super(`The .ics file cannot be imported: ${problem}`);
    }
}

/** One component cannot be imported; the rest of the file can. */
export class IcsComponentError extends Error {
    constructor(
        readonly reason: SkipReason,
        options?: ErrorOptions
    ) {
        super(`The .ics component cannot be imported: ${reason}`, options);
    }
}

/** Returns the text of each top-level component. Parsing them one by one confines a syntax error to its component. */
export function splitComponents(fileText: string): string[] {
    // Spaces at the end of a line are content only where the line is folded.
    const text = fileText
        .replace(/\r\n?/g, '\n')
        .replace(/[ \t]+\n(?![ \t])/g, '\n')
        .trim();
    if (!/^BEGIN:VCALENDAR$/im.test(text)) {
        throw new IcsFileError('notCalendar');
    }
    if (!/^END:VCALENDAR/im.test(text)) {
        throw new IcsFileError('incomplete');
    }
    const sections = text.split(/^(?=BEGIN:V(?:EVENT|TODO|JOURNAL|TIMEZONE|FREEBUSY)$|(?:BEGIN|END):VCALENDAR)/im);
    return sections.flatMap((section) => {
        const name = /^BEGIN:(VEVENT|VTODO|VJOURNAL|VTIMEZONE)/i.exec(section)?.[1];
        return name ? [section.replace(new RegExp(`(\nEND:${name}\n)[^]*`, 'i'), '$1')] : [];
    });
}

export function parseComponent(text: string): IcsComponent {
    try {
        return componentSchema.parse(ICAL.parse(text));
    } catch (error) {
        throw new IcsComponentError('malformed', { cause: error });
    }
}

export function listProperties(component: AnyComponent, name: string): IcsProperty[] {
    return component[1].filter((property) => property[0] === name);
}

export function findProperty(component: AnyComponent, name: string): IcsProperty | undefined {
    return component[1].find((property) => property[0] === name);
}

/** Returns the empty string when the property is absent. */
export function getText(component: AnyComponent, name: string): string {
    const value = findProperty(component, name)?.[3];
    return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}
