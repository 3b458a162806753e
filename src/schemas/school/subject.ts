import { i18n } from '@/lib/i18n';

import { shortTextSchema } from '../fields';

export const subjectSchema = shortTextSchema
    .trim()
    .min(1, { error: () => i18n.t('school.validation.subjectRequired') });
