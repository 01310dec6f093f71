export const teamFunctions = {};
