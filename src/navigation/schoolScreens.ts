export const schoolScreens = {};
