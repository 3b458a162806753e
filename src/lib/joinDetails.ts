/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
    return details.filter(Boolean).join(' · ');
}
