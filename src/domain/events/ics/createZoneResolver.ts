import ICAL from 'ical.js';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { DAY_MS, DAYS_PER_WEEK, SECOND_MS } from '@/constants/time';
import { convertWallTimeToEpoch, encodeWallTime, isValidTimeZone } from '@/domain/dates/timeZones';

import { getText, type IcsComponent, IcsComponentError } from './icsComponents';

/** Returns the IANA zone for a TZID that is used in `year`. A floating time has no TZID. */
export type ZoneResolver = (tzid: string | undefined, year: number) => string;

/** CLDR's territory code for the main IANA zone of each Windows zone. */
const DEFAULT_TERRITORY = '001';

function listMainZones(): { windowsName: string; timeZone: string }[] {
    return WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === DEFAULT_TERRITORY).map(
        ({ windowsName, iana }) => ({ windowsName, timeZone: iana[0] })
    );
}

/** Accepts IANA names, also behind a prefix such as `/mozilla.org/20070129_1/`, and Windows names. */
function findZoneByName(tzid: string): string | undefined {
    const segments = tzid.split('/');
    const suffixes = segments.map((_segment, index) => segments.slice(index).join('/'));
    return suffixes.find(isValidTimeZone) ?? listMainZones().find(({ windowsName }) => windowsName === tzid)?.timeZone;
}

/** Returns the first candidate whose offsets equal those of a VTIMEZONE in every week of `year`. */
function findZoneByOffsets(definition: IcsComponent, year: number, candidates: string[]): string | undefined {
    const zone = new ICAL.Timezone(new ICAL.Component(definition));
    const samples = range(0, 365, DAYS_PER_WEEK).map((dayIndex) => {
        const wallTime = encodeWallTime(`${year}-01-01`, '12:00') + dayIndex * DAY_MS;
        return {
            wallTime,
            epochMs: wallTime - zone.utcOffset(ICAL.Time.fromJSDate(new Date(wallTime), true)) * SECOND_MS
        };
    });
    return candidates.find(
        (timeZone) =>
            isValidTimeZone(timeZone) &&
            samples.every(({ wallTime, epochMs }) => convertWallTimeToEpoch(wallTime, timeZone) === epochMs)
    );
}

/** `definitions` are the file's VTIMEZONE components; `defaultZone` applies to floating times. */
export function createZoneResolver(definitions: IcsComponent[], defaultZone: string): ZoneResolver {
    const findZone = memoize(
        (tzid: string, year: number) => {
            const definition = definitions.find((component) => getText(component, 'tzid') === tzid);
            const listCandidates = () => [defaultZone, ...listMainZones().map(({ timeZone }) => timeZone)];
            return findZoneByName(tzid) ?? (definition && findZoneByOffsets(definition, year, listCandidates()));
        },
        (tzid, year) => `${year} ${tzid}`
    );
    return (tzid, year) => {
        const timeZone = tzid ? findZone(tzid, year) : defaultZone;
        if (!timeZone) {
            throw new IcsComponentError('unknownTimeZone');
        }
        return timeZone;
    };
}
