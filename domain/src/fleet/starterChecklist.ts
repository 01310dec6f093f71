import { LANGUAGES, type Language, type Localized } from '../common/language';
import { type ChecklistTemplateItem } from './checklist';
import { STARTER_SECTIONS } from './starterChecklistData';
import { type VehicleCategory } from './vehicle';

export const DEFAULT_JOB_TITLES: Localized<string> = { en: 'General service', da: 'Almindeligt eftersyn' };
export const WORK_NOTE_LABELS: Localized<string> = { en: 'Work done', da: 'Udført arbejde' };

/** Returns a ready checklist. It has no limits, because those depend on the vehicle and the workshop. */
export function getStarterChecklist(category: VehicleCategory, language: Language): ChecklistTemplateItem[] {
  return STARTER_SECTIONS[category].flatMap(({ title, items }) =>
    items.map(({ id, label, type, unit }) => ({
      id,
      section: title[language],
      label: label[language],
      type,
      unit,
      min: null,
      max: null,
    })),
  );
}

/** Returns a built-in job title, section title or item label in `language`. Any other `text` is unchanged. */
export function translateStarterText(text: string, language: Language): string {
  const checklistTexts = Object.values(STARTER_SECTIONS)
    .flat()
    .flatMap(({ title, items }) => [title, ...items.map(({ label }) => label)]);
  const translations = [DEFAULT_JOB_TITLES, WORK_NOTE_LABELS, ...checklistTexts].find((candidate) =>
    LANGUAGES.some((sourceLanguage) => candidate[sourceLanguage] === text),
  );
  return translations?.[language] ?? text;
}
