export const MAX_TITLE_LENGTH = 500;
export const MAX_BODY_LENGTH = 200_000;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A series whose occurrences last longer overlaps itself so often that it stalls the calendar. */
export const MAX_OCCURRENCE_DAY_COUNT = 366;
