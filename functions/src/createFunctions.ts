import { accountFunctions } from './account';
import { billingFunctions } from './billing';
import { chatFunctions } from './chat';
import { resumeDeletions } from './deletion/resumeDeletions';
import { type FunctionDependencies } from './dependencies';
import { fleetFunctions } from './fleet';
import { mediaFunctions } from './media';
import { serviceJobFunctions } from './serviceJob';
import { teamFunctions } from './team';

const functionFactories = {
  ...accountFunctions,
  ...billingFunctions,
  ...chatFunctions,
  ...fleetFunctions,
  ...mediaFunctions,
  ...serviceJobFunctions,
  ...teamFunctions,
  resumeDeletions,
} satisfies Record<string, (dependencies: FunctionDependencies) => unknown>;

export type CloudFunctions = {
  [Name in keyof typeof functionFactories]: ReturnType<(typeof functionFactories)[Name]>;
};

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return Object.fromEntries(
    Object.entries(functionFactories).map(([name, createFunction]) => [name, createFunction(dependencies)]),
  ) as CloudFunctions;
}
