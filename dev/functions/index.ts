import { selectModel } from '../../functions/src/adapters/selectModel';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevFunctionDependencies } from './createDevFunctionDependencies';
import { throttleModel } from './throttleModel';

const model = selectModel({
  baseUrl: process.env.MODEL_BASE_URL ?? '',
  modelName: process.env.MODEL_NAME ?? '',
  apiKey: process.env.MODEL_API_KEY ?? '',
});

export = createFunctions({
  ...createDevFunctionDependencies(),
  getModel: () => (model.source === 'catalog' ? throttleModel(model) : model),
});
