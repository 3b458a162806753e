export const logMigration = `
`;
