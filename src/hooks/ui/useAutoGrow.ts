import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Native multiline inputs grow with their text by themselves. */
export function useAutoGrow(inputRef: RefObject<TextInput | null>, value: string | undefined): void;
export function useAutoGrow(): void {}
