import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { WeekdayToggles } from '@/components/ui/WeekdayToggles';

import type { TimetableForm } from './TimetableEditor';

export function SchoolDayFields({ form }: { form: TimetableForm }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control: form.control, name: 'days' });
    return (
        <>
            <SectionTitle title={t('school.timetable.days')} />
            <WeekdayToggles
                label={t('school.timetable.days')}
                value={field.value}
                onChange={field.onChange}
            />
            <FieldError message={fieldState.error?.message} />
        </>
    );
}
