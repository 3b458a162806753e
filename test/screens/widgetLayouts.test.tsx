import type { WidgetFamily, WidgetTimelineEntry } from 'expo-widgets';
import compact from 'lodash/compact';
import range from 'lodash/range';
import { AppRegistry } from 'react-native';

import type { Theme } from '@/constants/theme';
import type { WidgetName } from '@/constants/widgetNames';
import { IosWidget } from '@/widgets/ios/IosWidget';
import { registerWidgets } from '@/widgets/registerWidgets.android';
import { systemWidgetHost as androidWidgetHost } from '@/widgets/systemWidgetHost.android';
import { systemWidgetHost as iosWidgetHost } from '@/widgets/systemWidgetHost.ios';

import { buildTestWidgetSnapshot, widgetRecords } from '../support/buildTestWidgetSnapshot';
import { loadIosWidgetRuntime } from '../support/loadIosWidgetRuntime';
import type { TestRecords } from '../support/openTestDatabase';

const mockIosWidgets = new Map<string, { layoutSource: string; timeline: WidgetTimelineEntry[] }>();
const mockDrawAndroidWidget = jest.fn<void, [Record<Theme['mode'], object>]>();

jest.mock('expo-widgets', () => ({
    createWidget: (name: string, layoutSource: string) => ({
        updateTimeline: (timeline: WidgetTimelineEntry[]) => mockIosWidgets.set(name, { layoutSource, timeline })
    })
}));
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
    AndroidWidget: {
        getWidgetInfo: async () => [],
        drawWidgetById: (trees: Record<Theme['mode'], object>) => mockDrawAndroidWidget(trees)
    }
}));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

/** Returns the non-blank `text` properties of a JSON view tree, in drawing order. */
function listTexts(treeJson: string): string[] {
    return compact([...treeJson.matchAll(/"text":"(.*?)"/g)].map(([, text]) => text?.trim()));
}

const monthTexts = ['March', ...'MTWTFSS', ...range(1, 32).map(String)];

const layoutCases: [WidgetName, string, TestRecords, string[]][] = [
    ['TasksWidget', 'with data', widgetRecords, ['Today', '1 of 2 done', 'Pay rent', 'Water plants']],
    ['TasksWidget', 'empty', {}, ['Today', 'No tasks today']],
    ['MonthWidget', 'with data', widgetRecords, monthTexts],
    ['ExamWidget', 'with data', widgetRecords, ['Next exam', '1 day', 'Finals', 'Thu 11 Mar']],
    ['ExamWidget', 'empty', {}, ['Next exam', 'No exams coming up']],
    ['WeightWidget', 'with data', widgetRecords, ['Weight', '68.4 kg', 'Today']],
    ['WeightWidget', 'empty', {}, ['Weight', 'Tap to log your weight']]
];

describe('in the expo-widgets runtime', () => {
    const renderLayout = loadIosWidgetRuntime();

    async function renderWidget(
        name: WidgetName,
        widgetFamily: WidgetFamily,
        records: TestRecords = widgetRecords,
        colorScheme = 'light'
    ) {
        await iosWidgetHost.publishSnapshot(await buildTestWidgetSnapshot(records));
        const widget = mockIosWidgets.get(name);
        return renderLayout(widget?.layoutSource ?? '', widget?.timeline[0]?.props ?? {}, {
            widgetFamily,
            colorScheme
        });
    }

    it.each(layoutCases)('%s renders %s', async (name, _state, records, expectedTexts) => {
        expect(listTexts(await renderWidget(name, 'systemMedium', records))).toEqual(expectedTexts);
    });

    it.each<[WidgetName, WidgetFamily, string[]]>([
        ['TasksWidget', 'systemSmall', ['Today', 'Pay rent', 'Water plants']],
        ['TasksWidget', 'accessoryRectangular', ['1 task left', 'Pay rent']],
        ['ExamWidget', 'accessoryInline', ['1 day · Finals']],
        ['WeightWidget', 'accessoryRectangular', ['Weight', 'Hidden. Turn on in Widget design.']]
    ])('%s renders as %s', async (name, family, expectedTexts) => {
        expect(listTexts(await renderWidget(name, family))).toEqual(expectedTexts);
    });

    it('a widget has a dark background in dark mode', async () => {
        const treeJson = await renderWidget('ExamWidget', 'systemSmall', widgetRecords, 'dark');

        expect(treeJson).toMatch(/"containerBackground"[^}]*#1a1a1a/);
    });

    it('a widget links to its screen', async () => {
        expect(await renderWidget('MonthWidget', 'systemSmall')).toContain('"url":"fernday://day/2027-03-10"');
    });

    it("the system's placeholder renders without props", () => {
        expect(renderLayout(String(IosWidget), {}, { widgetFamily: 'systemSmall' })).toContain('"systemName":"leaf"');
    });
});

describe('in the headless task of react-native-android-widget', () => {
    const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    registerWidgets();
    const runHeadlessTask = registerHeadlessTask.mock.lastCall?.[1]();

    async function renderWidget(
        widgetName: WidgetName,
        records: TestRecords = widgetRecords,
        instant = '2027-03-10T12:00-05:00'
    ) {
        await androidWidgetHost.publishSnapshot(await buildTestWidgetSnapshot(records));
        const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
        await runHeadlessTask?.({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, width: 170, height: 170 });
        clockSpy.mockRestore();
        const trees = mockDrawAndroidWidget.mock.lastCall?.[0];
        return { light: JSON.stringify(trees?.light), dark: JSON.stringify(trees?.dark) };
    }

    it.each(layoutCases)('%s renders %s', async (name, _state, records, expectedTexts) => {
        const { light } = await renderWidget(name, records);

        expect(listTexts(light)).toEqual(expectedTexts);
    });

    it('a widget shows the new day after midnight', async () => {
        const { light } = await renderWidget('ExamWidget', widgetRecords, '2027-03-11T00:05-05:00');

        expect(listTexts(light)).toContain('Today');
    });

    it('a widget has a dark background in dark mode', async () => {
        const { dark } = await renderWidget('ExamWidget');

        expect(dark).toContain('"backgroundColor":"#1a1a1a"');
    });

    it('a widget links to its screen', async () => {
        const { light } = await renderWidget('TasksWidget');

        expect(light).toContain('"uri":"fernday://tasks"');
    });
});
