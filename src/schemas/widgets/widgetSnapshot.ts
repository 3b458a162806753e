import { z } from 'zod';

import { widgetNames } from '@/constants/widgetNames';

import { colorSchema } from '../fields';

// A snapshot holds final text and colours, because widget code runs outside the app.
// It contains no null, which the iOS store for widget data cannot hold.

const paletteSchema = z.object({
    background: colorSchema,
    text: colorSchema,
    mutedText: colorSchema,
    accent: colorSchema,
    accentSoft: colorSchema,
    today: colorSchema,
    onToday: colorSchema
});

const commonSchema = z.object({
    url: z.string(),
    /** The accessible name. */
    label: z.string(),
    /** True if the full content must not show while the device is locked. */
    isPrivate: z.boolean(),
    lockScreen: z.object({ value: z.string(), detail: z.string() })
});

const checklistSchema = commonSchema.extend({
    layout: z.literal('checklist'),
    title: z.string(),
    summary: z.string(),
    rows: z.array(z.object({ text: z.string(), isDone: z.boolean() })),
    emptyText: z.string()
});

const monthSchema = commonSchema.extend({
    layout: z.literal('month'),
    title: z.string(),
    /** The weekday initials, then each week. A cell outside the month is empty. */
    rows: z.array(z.array(z.string())),
    todayText: z.string()
});

const figureSchema = commonSchema.extend({
    layout: z.literal('figure'),
    icon: z.enum(['exam', 'weight', 'refresh']),
    title: z.string(),
    /** Empty when there is nothing to show, which `detail` then explains. */
    value: z.string(),
    detail: z.string(),
    caption: z.string(),
    /** The values of a sparkline, scaled from 0 to 1. */
    trend: z.array(z.number())
});

const contentSchema = z.discriminatedUnion('layout', [checklistSchema, monthSchema, figureSchema]);

export const widgetSnapshotSchema = z.object({
    palettes: z.object({ light: paletteSchema, dark: paletteSchema }),
    /** In time order. Each entry applies from its `startTime`, in epoch milliseconds, until the next. */
    timeline: z.array(z.object({ startTime: z.number(), widgets: z.record(z.enum(widgetNames), contentSchema) }))
});

export type WidgetPalette = z.infer<typeof paletteSchema>;
export type ChecklistContent = z.infer<typeof checklistSchema>;
export type MonthWidgetContent = z.infer<typeof monthSchema>;
export type FigureContent = z.infer<typeof figureSchema>;
export type WidgetContent = z.infer<typeof contentSchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
