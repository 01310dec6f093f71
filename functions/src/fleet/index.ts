export const fleetFunctions = {};
