import type * as english from '../en/chat';

export const chat: typeof english.chat = {};

export const chatErrors: typeof english.chatErrors = {};
