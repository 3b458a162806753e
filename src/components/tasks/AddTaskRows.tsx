import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { InlineAddRow } from '@/components/ui/InlineAddRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import type { Day } from '@/schemas/fields';

interface AddTaskRowsProps {
    day: Day;
    categoryId?: string | null;
    isDayEmpty: boolean;
}

/** The end of a day's task card: its empty state and the inline add field. */
export function AddTaskRows({ day, categoryId = null, isDayEmpty }: AddTaskRowsProps) {
    const { t } = useTranslation();
    const { addTask } = useTaskActions();
    return (
        <>
            {isDayEmpty && (
                <Row>
                    <Icon
                        name="sun"
                        size={22}
                    />
                    <Text tone="textMuted">{t('tasks.empty')}</Text>
                </Row>
            )}
            <InlineAddRow
                label={t('tasks.add')}
                onAdd={(title) => addTask({ title, day, categoryId, note: '' })}
            />
        </>
    );
}
