import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import type { WidgetName } from '@/constants/widgetNames';
import type { Day } from '@/schemas/fields';
import type { LogEntry } from '@/schemas/log/logEntry';
import type { PremiumSettings } from '@/schemas/premium/premiumSettings';
import type { ExamWithPapers } from '@/schemas/school/exam';
import type { Settings } from '@/schemas/settings/settings';
import type { Task } from '@/schemas/tasks/task';
import type { WidgetContent, WidgetSnapshot } from '@/schemas/widgets/widgetSnapshot';

import { addDays } from '../dates/days';
import { convertWallTimeToEpoch, encodeWallTime } from '../dates/timeZones';
import type { DisplayUnits } from '../log/Metric';
import { summarizeRecentEntries } from '../log/summarizeRecentEntries';

import { getWidgetPalette } from './getWidgetPalette';
import {
    buildExamContent,
    buildExpiredContent,
    buildMonthContent,
    buildTasksContent,
    buildWeightContent
} from './widgetContents';

/** Widgets stay correct for this many days without the app, and then ask to be refreshed. */
export const WIDGET_DAY_COUNT = 31;

/** The records that the widgets show from `today` on. */
export interface WidgetData {
    today: Day;
    /** The tasks of the `WIDGET_DAY_COUNT` days from `today`, in display order. */
    tasks: Task[];
    /** Undone tasks before `today`. */
    overdueCount: number;
    exams: ExamWithPapers[];
    /** The latest weight entries, in time order. */
    weightEntries: LogEntry[];
}

export type WidgetOptions = DisplayUnits & Pick<Settings, 'weekStart'> & Omit<PremiumSettings, 'entitlement'>;

export function buildWidgetContents(
    data: WidgetData,
    day: Day,
    options: WidgetOptions
): Record<WidgetName, WidgetContent> {
    const dayTasks = data.tasks.filter((task) => task.day === day);
    const overdueCount = data.overdueCount + data.tasks.filter((task) => task.day < day && !task.done).length;
    const weight = summarizeRecentEntries(data.weightEntries, options);
    return {
        TasksWidget: buildTasksContent(dayTasks, overdueCount),
        MonthWidget: buildMonthContent(day, options.weekStart),
        ExamWidget: buildExamContent(data.exams, day),
        WeightWidget: buildWeightContent(weight, day, options.showsWeightOnLockScreen)
    };
}

/** Returns a timeline with an entry for each local midnight in `timeZone`. */
export function buildWidgetSnapshot(data: WidgetData, timeZone: string, options: WidgetOptions): WidgetSnapshot {
    const timeline = range(WIDGET_DAY_COUNT + 1).map((dayIndex) => {
        const day = addDays(data.today, dayIndex);
        const widgets = buildWidgetContents(data, day, options);
        return {
            startTime: convertWallTimeToEpoch(encodeWallTime(day), timeZone),
            widgets: dayIndex < WIDGET_DAY_COUNT ? widgets : mapValues(widgets, buildExpiredContent)
        };
    });
    const { widgetDesign, colorTheme } = options;
    const palettes = {
        light: getWidgetPalette(widgetDesign, colorTheme, 'light'),
        dark: getWidgetPalette(widgetDesign, colorTheme, 'dark')
    };
    return { palettes, timeline };
}

/** Returns the content that applies at `currentTime`, or the earliest if the clock is behind the whole timeline. */
export function findWidgetContent(
    { timeline }: WidgetSnapshot,
    name: WidgetName,
    currentTime: number
): WidgetContent | undefined {
    const entry = timeline.filter(({ startTime }) => startTime <= currentTime).at(-1) ?? timeline[0];
    return entry?.widgets[name];
}
