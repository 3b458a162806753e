export const premiumScreens = {};
