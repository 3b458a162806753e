import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { deleteTimetable } from '@/database/school/timetableRepository';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import type { Timetable } from '@/schemas/school/timetable';

export function TimetableMenu({ timetable: { id, name } }: { timetable: Timetable }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const runWrite = useDatabaseWrite();
    const requestConfirmation = useRequestConfirmation();
    const [isOpen, setIsOpen] = useState(false);

    function confirmDeletion() {
        requestConfirmation({
            title: t('school.timetable.deleteTitle', { name }),
            message: t('school.timetable.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
            onConfirm: () =>
                void runWrite((transaction) => deleteTimetable(transaction, id), {
                    undoText: t('school.timetable.deleted')
                })
        });
    }

    const options: Option<() => void>[] = [
        {
            icon: 'edit-2',
            label: t('school.timetable.edit'),
            value: () => navigation.navigate('EditTimetable', { id })
        },
        { icon: 'copy', label: t('school.timetable.copy'), value: () => navigation.navigate('CopyTimetable', { id }) },
        { icon: 'plus', label: t('school.timetable.new'), value: () => navigation.navigate('NewTimetable') },
        { icon: 'trash-2', label: t('school.timetable.delete'), isDestructive: true, value: confirmDeletion }
    ];

    return (
        <>
            <IconButton
                icon="more-vertical"
                label={t('school.timetable.options')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionSheet
                    title={name}
                    options={options}
                    onSelect={(runAction) => runAction()}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
