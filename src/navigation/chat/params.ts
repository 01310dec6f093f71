import { type FaultCode, type SymptomGuide } from '@rigwright/domain';

export type ChatParamList = {
  Chats: undefined;
  /**
   * `title` is shown until the chat has loaded. Without `chatId`, a new chat: linked to `vehicleId`, with
   * `draftText` in the composer.
   */
  Chat: { chatId?: string; title?: string; vehicleId?: string; draftText?: string } | undefined;
  FaultCode: { code: FaultCode };
  SymptomGuide: { guide: SymptomGuide };
};
