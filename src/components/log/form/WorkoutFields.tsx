import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { IconName } from '@/components/ui/Icon';
import { type WorkoutKind, workoutKinds } from '@/schemas/log/logEntry';

import type { LogFieldsProps } from './LogFieldsProps';
import { NumberField } from './NumberField';
import { ValueBoxRow } from './ValueBox';

const workoutIcons: Record<WorkoutKind, IconName> = {
    walk: 'walk',
    run: 'run',
    cycle: 'bike',
    swim: 'swim',
    strength: 'dumbbell',
    yoga: 'yoga',
    sport: 'soccer',
    other: 'activity'
};

export function WorkoutFields(props: LogFieldsProps) {
    const { t } = useTranslation();
    const { field } = useController({ control: props.control, name: 'workoutKind' });
    // The row scrolls, so the initial kind comes first to be visible.
    const [orderedKinds] = useState(() => uniq([field.value, ...workoutKinds]));
    return (
        <>
            <ChipRow
                isScrollable
                label={t('log.form.workoutKind')}
            >
                {orderedKinds.map((kind) => (
                    <Chip
                        key={kind}
                        icon={workoutIcons[kind]}
                        label={t(`log.workoutKinds.${kind}`)}
                        isSelected={kind === field.value}
                        onPress={() => field.onChange(kind)}
                    />
                ))}
            </ChipRow>
            <ValueBoxRow control={props.control}>
                <NumberField
                    {...props}
                    autoFocus
                    name="durationMin"
                    label={t('log.form.minutes')}
                />
            </ValueBoxRow>
        </>
    );
}
