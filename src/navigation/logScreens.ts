export const logScreens = {};
