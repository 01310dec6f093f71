import type * as english from '../en/account';

export const account: typeof english.account = {};

export const accountErrors: typeof english.accountErrors = {};
