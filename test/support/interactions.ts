import { act, fireEventAsync, screen, userEvent, within } from '@testing-library/react-native';
import type { Role } from 'react-native';

import { decodeWallTime, encodeWallTime, type LocalDateTime } from '@/domain/dates/timeZones';

import { getOpenPicker } from './dateTimePickerMock';

/** Waits for the control with this role and accessible name, and presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
    await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
    return pressControl('button', name);
}

/** Opens the drawer and presses a control in it. */
export async function pressDrawerControl(label: string): Promise<void> {
    await pressButton('Open menu');
    // The drawer reveals itself to accessibility through an animated prop, which Jest does not apply.
    const options = { includeHiddenElements: true };
    await userEvent.press(await within(await screen.findByTestId('drawer', options)).findByText(label, options));
}

/** Replaces the text of the input labelled `label`, leaving the focus in it. */
export async function enterText(label: string, text: string): Promise<void> {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string, value: boolean): Promise<void> {
    await fireEventAsync(await screen.findByRole('switch', { name: label }), 'valueChange', value);
}

/** Opens the native picker of the field labelled `label` and chooses a day or a time. */
export async function pickValue(label: string, value: Partial<LocalDateTime>): Promise<void> {
    await pressButton(label);
    const picker = getOpenPicker();
    const { day, time } = { ...decodeWallTime(picker.value.getTime()), ...value };
    await act(async () => picker.onValueChange({}, new Date(encodeWallTime(day, time))));
    if (process.env.EXPO_OS === 'ios') {
        await pressButton('Done');
    }
}

/** Runs a screen reader action of the button named `name`. */
export async function runAccessibilityAction(name: string, actionName: string): Promise<void> {
    await fireEventAsync(await screen.findByRole('button', { name }), 'accessibilityAction', {
        nativeEvent: { actionName }
    });
}

/** Swipes the visible pager to the page `offset` pages from the one it opened on. */
export async function swipePager(offset: number): Promise<void> {
    const pager = await screen.findByTestId('pager');
    await fireEventAsync(pager, 'pageSelected', {
        nativeEvent: { position: Number(pager.props.initialPage) + offset }
    });
}
