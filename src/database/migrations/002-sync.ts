export const syncMigration = `
`;
