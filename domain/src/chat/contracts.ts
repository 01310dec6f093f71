import { array, boolean, number, object, string } from 'yup';

import { type CallableContract } from '../common/callable';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  optionalIdSchema,
} from '../common/validation';
import { type Chat } from './chat';

export const MAX_MESSAGE_LENGTH = 8_000;
export const MAX_MESSAGE_ATTACHMENT_COUNT = 5;
export const MAX_SEARCH_LENGTH = 200;

const ANSWER_TIMEOUT_SECONDS = 300;

export interface SendMessageRequest {
  /** The first message creates the chat with this id. */
  chatId: string;
  /** `true` until the client has seen the chat. A deleted chat is never created again. */
  isNewChat: boolean;
  messageId: string;
  text: string;
  attachmentIds: string[];
  /** The vehicle to link when this message creates the chat. */
  vehicleId: string | null;
}

/** Resolves when the answer has reached a final state. The client follows the message document instead. */
export const sendMessageContract: CallableContract<SendMessageRequest> = {
  name: 'sendMessage',
  timeoutSeconds: ANSWER_TIMEOUT_SECONDS,
  requestSchema: object({
    chatId: idSchema,
    isNewChat: boolean().default(true),
    messageId: idSchema.max(64),
    text: string().trim().default(''),
    attachmentIds: array(idSchema).default([]),
    vehicleId: optionalIdSchema,
  }),
};

/** Regenerates a failed or stopped answer. `attempt` is the attempt to replace, so a repeat does nothing. */
export const retryAnswerContract: CallableContract<{ answerId: string; attempt: number }> = {
  name: 'retryAnswer',
  timeoutSeconds: ANSWER_TIMEOUT_SECONDS,
  requestSchema: object({ answerId: idSchema, attempt: number().integer().min(1).required() }),
};

export const chatTitleSchema = createRequiredTextSchema(80);

export const renameChatContract: CallableContract<{ chatId: string; title: string }> = {
  name: 'renameChat',
  requestSchema: object({ chatId: idSchema, title: chatTitleSchema }),
};

export const deleteChatContract: CallableContract<{ chatId: string }> = {
  name: 'deleteChat',
  timeoutSeconds: 120,
  requestSchema: object({ chatId: idSchema }),
};

export const linkChatVehicleContract: CallableContract<{ chatId: string; vehicleId: string | null }> = {
  name: 'linkChatVehicle',
  requestSchema: object({ chatId: idSchema, vehicleId: idSchema.nullable().defined() }),
};

export const outcomeNoteSchema = createOptionalTextSchema(500);

export interface SaveOutcomeRequest {
  answerId: string;
  worked: boolean;
  note: string | null;
}

export const saveOutcomeContract: CallableContract<SaveOutcomeRequest> = {
  name: 'saveOutcome',
  requestSchema: object({ answerId: idSchema, worked: boolean().required(), note: outcomeNoteSchema }),
};

export const withdrawOutcomeContract: CallableContract<{ answerId: string }> = {
  name: 'withdrawOutcome',
  requestSchema: object({ answerId: idSchema }),
};

export interface ChatSearchResult {
  chat: Chat;
  /** The line of a message or an outcome note that matches best; `null` if only the title matches. */
  matchingLine: string | null;
}

export interface ChatSearchResponse {
  results: ChatSearchResult[];
  /** Whether the read limit cut the search short, so that a narrower query can find more. */
  isTruncated: boolean;
}

export const searchChatsContract: CallableContract<{ query: string }, ChatSearchResponse> = {
  name: 'searchChats',
  requestSchema: object({ query: createRequiredTextSchema(MAX_SEARCH_LENGTH) }),
};
