import { deleteChat } from './deleteChat';
import { linkChatVehicle } from './linkChatVehicle';
import { renameChat } from './renameChat';
import { retryAnswer } from './retryAnswer';
import { saveOutcome } from './saveOutcome';
import { searchChats } from './searchChats';
import { sendMessage } from './sendMessage';
import { withdrawOutcome } from './withdrawOutcome';

export const chatFunctions = {
  deleteChat,
  linkChatVehicle,
  renameChat,
  retryAnswer,
  saveOutcome,
  searchChats,
  sendMessage,
  withdrawOutcome,
};
