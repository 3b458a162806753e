import type { Seeder } from './Seeder';

export const schoolSeeder: Seeder = { seedSample: async () => undefined, seedHistory: async () => undefined };
