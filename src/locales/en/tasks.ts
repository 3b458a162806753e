export const tasks = {
    title: 'Tasks',
    overdue: 'Overdue',
    empty: 'No tasks for this day',
    add: 'Add a task',
    progress: '{{doneCount}} of {{totalCount}} done',
    filter: 'Filter by category',
    new: 'New task',
    edit: 'Edit task',
    delete: 'Delete task',
    fields: { title: 'Title', day: 'Day', suggestedDays: 'Move to', note: 'Note' },
    moveAllToToday: 'Move all to today',
    moveTo: 'Move to {{day}}',
    completed: 'Task completed',
    deleted: 'Task deleted',
    movedToToday: 'Moved to today',
    movedToTomorrow: 'Moved to tomorrow',
    movedTo: 'Moved to {{day}}'
} as const;
