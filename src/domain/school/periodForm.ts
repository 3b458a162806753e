import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import { parseDecimal } from '@/lib/numbers';
import { type Period, periodSchema } from '@/schemas/school/period';

import { findOverlappingPeriod } from './periods';

export type PeriodFormValues = Omit<Period, 'credits'> & { credits: string };

export function buildPeriodFormValues(period: Period): PeriodFormValues {
    return { ...period, credits: String(period.credits ?? '') };
}

/** Returns a schema that also refuses an overlap with one of `periods`, as an error on `slot`. */
export function createPeriodFormSchema(periods: Period[]) {
    return z
        .custom<PeriodFormValues>()
        .transform(({ credits, ...fields }) => ({ ...fields, credits: credits.trim() ? parseDecimal(credits) : null }))
        .pipe(periodSchema)
        .superRefine((period, context) => {
            const other = findOverlappingPeriod(period, periods);
            if (other) {
                const message = i18n.t('school.validation.overlap', { subject: other.subject, slot: other.slot });
                context.addIssue({ code: 'custom', path: ['slot'], message });
            }
        });
}
