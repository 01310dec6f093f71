import { type Language } from '../common/language';
import { type ChecklistTemplateItem } from './checklist';
import { STARTER_SECTIONS } from './starterChecklistData';
import { type VehicleCategory } from './vehicle';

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
