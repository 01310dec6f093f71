import type * as english from '../en/media';

export const media: typeof english.media = {};

export const mediaErrors: typeof english.mediaErrors = {};
