import type { Seeder } from './Seeder';

export const noteSeeder: Seeder = { seedSample: async () => undefined, seedHistory: async () => undefined };
