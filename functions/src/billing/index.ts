export const billingFunctions = {};
