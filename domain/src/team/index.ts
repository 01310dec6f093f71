export * from './contracts';
export * from './errorCodes';
export * from './invite';
export * from './inviteToken';
