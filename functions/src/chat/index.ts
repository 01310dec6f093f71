export const chatFunctions = {};
