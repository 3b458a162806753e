import { ChecklistRow } from '@/components/ui/ChecklistRow';
import { Tag } from '@/components/ui/Tag';
import type { DueItem } from '@/hooks/tasks/DueItem';

export function DueItemRow({ item }: { item: DueItem }) {
    return (
        <ChecklistRow
            title={item.title}
            subtitle={item.subtitle}
            color={item.color}
            isDone={item.isDone}
            onToggle={item.onToggle}
            onOpen={item.onOpen}
        >
            {item.tag && (
                <Tag
                    label={item.tag}
                    color={item.color}
                />
            )}
        </ChecklistRow>
    );
}
