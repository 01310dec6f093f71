import type * as english from '../en/serviceJob';

export const serviceJob: typeof english.serviceJob = {};

export const serviceJobErrors: typeof english.serviceJobErrors = {};
