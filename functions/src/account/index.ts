export const accountFunctions = {};
