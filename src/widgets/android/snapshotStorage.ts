import AsyncStorage from '@react-native-async-storage/async-storage';

import { type WidgetSnapshot, widgetSnapshotSchema } from '@/schemas/widgets/widgetSnapshot';

const STORAGE_KEY = 'widgetSnapshot';

export function storeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
}

/** Returns null before the app's first run, and for a snapshot in the format of another release. */
export async function readStoredSnapshot(): Promise<WidgetSnapshot | null> {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return widgetSnapshotSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
}
