import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { buildPeriodFormValues } from '@/domain/school/periodForm';
import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import type { Period } from '@/schemas/school/period';

import type { PeriodForm } from './PeriodEditor';

const courseFieldNames = ['subject', 'room', 'teacher', 'credits', 'color'] as const;

/** Suggests the courses that match the typed subject. Choosing one fills in its details. */
export function KnownSubjectChips({ form, courses }: { form: PeriodForm; courses: Period[] }) {
    const { t } = useTranslation();
    const query = normalizeSearchText(useWatch({ control: form.control, name: 'subject' }).trim());
    const matchingCourses = courses.filter(({ subject }) => normalizeSearchText(subject).includes(query));

    function fillFromCourse(course: Period) {
        const values = buildPeriodFormValues(course);
        for (const name of courseFieldNames) {
            form.setValue(name, values[name], { shouldDirty: true, shouldValidate: true });
        }
    }

    if (matchingCourses.length === 0) {
        return null;
    }
    return (
        <ChipRow
            isScrollable
            label={t('school.period.knownSubjects')}
        >
            {matchingCourses.map((course) => (
                <Chip
                    key={course.id}
                    label={course.subject}
                    color={course.color}
                    onPress={() => fillFromCourse(course)}
                />
            ))}
        </ChipRow>
    );
}
