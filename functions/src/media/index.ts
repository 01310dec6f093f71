export const mediaFunctions = {};
