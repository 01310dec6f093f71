import { isLanguage } from '@rigwright/domain';
import { getCalendars, getLocales } from 'expo-localization';

import { type AppDependencies } from './AppDependencies';

export function getDeviceLocale(): AppDependencies['deviceLocale'] {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return { language: languageCodes.find(isLanguage) ?? 'en', timeZone: getCalendars()[0].timeZone ?? 'UTC' };
}
