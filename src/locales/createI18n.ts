import { type Language } from '@rigwright/domain';
import { createInstance, type i18n as I18n } from 'i18next';

import { resources } from '.';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // Values are rendered by `Text`, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
