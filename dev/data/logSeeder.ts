import type { Seeder } from './Seeder';

export const logSeeder: Seeder = { seedSample: async () => undefined, seedHistory: async () => undefined };
