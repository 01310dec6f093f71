/** The reasons for which an answer has the state `failed`. */
export type AnswerErrorCode =
  'model-unavailable' | 'model-busy' | 'model-misconfigured' | 'answer-interrupted';

export type ChatErrorCode =
  | AnswerErrorCode
  | 'message-empty'
  | 'message-too-long'
  | 'too-many-attachments'
  | 'message-rate-exceeded'
  | 'daily-message-limit'
  | 'author-required'
  | 'chat-deleted';
