import { isLanguage, type Language } from '@rigwright/domain';
import { useTranslation } from 'react-i18next';

/** Returns the language of the interface. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
}
