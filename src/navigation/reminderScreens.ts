export const reminderScreens = {};
