import { createFunctions } from '../../functions/src/createFunctions';
import { createDevFunctionDependencies } from './createDevFunctionDependencies';

export = createFunctions(createDevFunctionDependencies());
