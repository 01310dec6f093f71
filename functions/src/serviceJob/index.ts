export const serviceJobFunctions = {};
