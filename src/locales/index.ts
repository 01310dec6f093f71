import { danish } from './da';
import { english } from './en';

export const resources = { en: { translation: english }, da: { translation: danish } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}
