import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import range from 'lodash/range';

import { DAYS_PER_WEEK } from '@/constants/time';
import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { Day } from '@/schemas/fields';
import type { ExamWithPapers } from '@/schemas/school/exam';
import type { Task } from '@/schemas/tasks/task';
import type { ChecklistContent, FigureContent, MonthWidgetContent } from '@/schemas/widgets/widgetSnapshot';

import {
    formatDate,
    formatLongDay,
    formatMonthName,
    formatRelativeDay,
    formatShortDay,
    formatWeekday
} from '../dates/dateLabels';
import { getDayOfMonth, getWeekday, listWeekdays } from '../dates/days';
import { formatCountdown } from '../dates/formatCountdown';
import { getMonth, getMonthRange } from '../dates/months';
import { joinValueParts } from '../log/Metric';
import { scaleToUnitRange } from '../log/sparkline';
import type { RecentSummary } from '../log/summarizeRecentEntries';
import { getCountdownDay } from '../school/exams';

const URL_PREFIX = 'fernday://';
const MAX_TASK_ROW_COUNT = 10;
const TREND_VALUE_COUNT = 7;

export function buildTasksContent(tasks: Task[], overdueCount: number): ChecklistContent {
    const [doneTasks, openTasks] = partition(tasks, 'done');
    const overdueText = overdueCount > 0 ? i18n.t('widgets.tasks.overdue', { count: overdueCount }) : '';
    const progress =
        tasks.length > 0 && i18n.t('tasks.progress', { doneCount: doneTasks.length, totalCount: tasks.length });
    const status =
        tasks.length > 0
            ? i18n.t('widgets.tasks.remaining', { count: openTasks.length })
            : i18n.t('widgets.tasks.empty');
    const rows = [...openTasks, ...doneTasks]
        .slice(0, MAX_TASK_ROW_COUNT)
        .map(({ title, done }) => ({ text: title, isDone: done }));
    const nextTitle = openTasks[0]?.title;

    return {
        layout: 'checklist',
        url: `${URL_PREFIX}tasks`,
        label: joinDetails(status, nextTitle, overdueText),
        isPrivate: false,
        lockScreen: { value: status, detail: nextTitle ?? overdueText },
        title: i18n.t('dates.today'),
        summary: joinDetails(progress, overdueText),
        rows,
        emptyText: i18n.t('widgets.tasks.empty')
    };
}

export function buildMonthContent(day: Day, weekStart: number): MonthWidgetContent {
    const month = getMonth(day);
    const { firstDay, lastDay } = getMonthRange(month);
    const weekdays = listWeekdays(weekStart);
    const dayCount = getDayOfMonth(lastDay);
    const firstCellNumber = 1 - weekdays.indexOf(getWeekday(firstDay));
    const weeks = range(firstCellNumber, dayCount + 1, DAYS_PER_WEEK).map((weekFirstNumber) =>
        range(weekFirstNumber, weekFirstNumber + DAYS_PER_WEEK).map((number) =>
            number >= 1 && number <= dayCount ? String(number) : ''
        )
    );

    return {
        layout: 'month',
        url: `${URL_PREFIX}day/${day}`,
        label: formatLongDay(day, day),
        isPrivate: false,
        lockScreen: { value: formatDate(day, day), detail: formatWeekday(getWeekday(day)) },
        title: formatMonthName(month),
        rows: [weekdays.map((weekday) => formatWeekday(weekday, 'initial')), ...weeks],
        todayText: String(getDayOfMonth(day))
    };
}

type FigureFields = Pick<FigureContent, 'icon' | 'title'> &
    Partial<Pick<FigureContent, 'value' | 'detail' | 'caption' | 'trend'>>;

function buildFigure(
    path: string,
    { icon, title, value = '', detail = '', caption = '', trend = [] }: FigureFields
): FigureContent {
    return {
        layout: 'figure',
        url: URL_PREFIX + path,
        label: joinDetails(title, value, detail, caption),
        isPrivate: false,
        lockScreen: { value: value || title, detail: detail || caption },
        icon,
        title,
        value,
        detail,
        caption,
        trend
    };
}

/** `exams` can include some that are over by `day`. */
export function buildExamContent(exams: ExamWithPapers[], day: Day): FigureContent {
    const title = i18n.t('widgets.names.ExamWidget');
    const countdowns = exams.map((exam) => ({ exam, countdownDay: getCountdownDay(exam, day) }));
    const nextCountdown = minBy(
        countdowns.filter(({ countdownDay }) => countdownDay >= day),
        'countdownDay'
    );
    if (!nextCountdown) {
        return buildFigure('school?segment=exams', { icon: 'exam', title, detail: i18n.t('widgets.exam.empty') });
    }
    const { exam, countdownDay } = nextCountdown;
    return buildFigure(`exams/${exam.id}`, {
        icon: 'exam',
        title,
        value: formatCountdown(countdownDay, day),
        detail: exam.title,
        caption: formatShortDay(countdownDay, day)
    });
}

export function buildWeightContent(weight: RecentSummary | null, day: Day, showsOnLockScreen: boolean): FigureContent {
    const title = i18n.t('widgets.names.WeightWidget');
    if (!weight) {
        return buildFigure('log', { icon: 'weight', title, detail: i18n.t('widgets.weight.empty') });
    }
    const content = buildFigure('log/statistics?metric=weight', {
        icon: 'weight',
        title,
        value: joinValueParts(weight.valueParts),
        caption: formatRelativeDay(weight.day, day),
        trend: scaleToUnitRange(weight.trendValues.slice(-TREND_VALUE_COUNT))
    });
    return showsOnLockScreen
        ? content
        : { ...content, isPrivate: true, lockScreen: { value: title, detail: i18n.t('widgets.weight.hidden') } };
}

export function buildExpiredContent(): FigureContent {
    return buildFigure('', { icon: 'refresh', title: i18n.t('common.appName'), detail: i18n.t('widgets.expired') });
}
