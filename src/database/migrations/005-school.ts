export const schoolMigration = `
`;
