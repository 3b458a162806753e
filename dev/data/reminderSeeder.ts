import type { Seeder } from './Seeder';

export const reminderSeeder: Seeder = { seedSample: async () => undefined, seedHistory: async () => undefined };
