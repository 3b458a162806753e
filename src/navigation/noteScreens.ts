export const noteScreens = {};
