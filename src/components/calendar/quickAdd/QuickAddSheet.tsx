import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QuickAddLog } from '@/components/log/QuickAddLog';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { Day } from '@/schemas/fields';

import { QuickAddForm } from './QuickAddForm';

const kinds = ['event', 'task', 'reminder', 'log'] as const;

type QuickAddKind = (typeof kinds)[number];

interface QuickAddSheetProps {
    /** The day of the new item unless the user names another. */
    day: Day;
    initialKind?: QuickAddKind;
    onClose: () => void;
}

export function QuickAddSheet({ day, initialKind = 'event', onClose }: QuickAddSheetProps) {
    const { t } = useTranslation();
    const [initialDay] = useState(day);
    const [kind, setKind] = useState(initialKind);
    const form = useForm({ defaultValues: { line: '' } });
    return (
        <Sheet
            title={t('calendar.quickAdd.title')}
            hasUnsavedChanges={form.formState.isDirty}
            onClose={onClose}
        >
            <SegmentedControl
                label={t('calendar.quickAdd.kindLabel')}
                options={kinds.map((value) => ({ value, label: t(`calendar.quickAdd.kinds.${value}`) }))}
                value={kind}
                onChange={setKind}
            />
            {kind === 'log' ? (
                <QuickAddLog
                    day={initialDay}
                    onClose={onClose}
                />
            ) : (
                <QuickAddForm
                    form={form}
                    kind={kind}
                    defaultDay={initialDay}
                    onClose={onClose}
                />
            )}
        </Sheet>
    );
}
