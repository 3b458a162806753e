export const sharingMigration = `
`;
