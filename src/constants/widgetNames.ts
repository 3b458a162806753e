/** Each is the name of a generated Swift struct and Java class. Renaming one removes it from users' home screens. */
export const widgetNames = ['TasksWidget', 'MonthWidget', 'ExamWidget', 'WeightWidget'] as const;
export type WidgetName = (typeof widgetNames)[number];

export const ANDROID_WIDGET_PACKAGE = 'app.fernday.planner.widgets';
