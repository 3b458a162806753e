export const remindersMigration = `
`;
