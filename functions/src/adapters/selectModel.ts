import { catalogModel } from './catalogModel/catalogModel';
import { createChatCompletionsModel, type ModelSettings } from './chatCompletions/chatCompletionsModel';
import { type DiagnosticModel } from './DiagnosticModel';

/** Returns the catalog model if `settings.baseUrl` is blank. There is no default host. */
export function selectModel(settings: ModelSettings): DiagnosticModel {
  return settings.baseUrl.trim() === '' ? catalogModel : createChatCompletionsModel(settings);
}
