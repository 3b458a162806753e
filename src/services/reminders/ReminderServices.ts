import type { AreaServices, CoreServices } from '@/services/CoreServices';

export interface ReminderServices extends AreaServices {}

export async function createReminderServices(core: CoreServices): Promise<ReminderServices> {
    return { startBackgroundWork: () => () => undefined };
}
