import { array, number, object, string, type ObjectSchema } from 'yup';

import { createOptionalTextSchema, createRequiredTextSchema, idSchema } from '../common/validation';

export const MAX_CHECKLIST_ITEM_COUNT = 150;
export const CHECKLIST_ITEM_TYPES = ['tick', 'measure', 'note'] as const;

export type ChecklistItemType = (typeof CHECKLIST_ITEM_TYPES)[number];

export interface ChecklistTemplateItem {
  /** Unique within the checklist and unchanged by edits, so that jobs can compare the same item. */
  id: string;
  /** Consecutive items with the same `section` are shown under one heading. */
  section: string | null;
  label: string;
  type: ChecklistItemType;
  /** `unit`, `min` and `max` are `null` unless `type` is `measure`. */
  unit: string | null;
  min: number | null;
  max: number | null;
}

export interface ChecklistSection<Item> {
  title: string | null;
  items: Item[];
}

export const checklistSectionSchema = createOptionalTextSchema(60);

const limitSchema = number()
  .nullable()
  .default(null)
  .when('type', { is: 'measure', otherwise: (schema) => schema.transform(() => null) });

export const checklistItemSchema: ObjectSchema<ChecklistTemplateItem> = object({
  id: idSchema.max(40),
  section: checklistSectionSchema,
  label: createRequiredTextSchema(120),
  type: string().oneOf(CHECKLIST_ITEM_TYPES).required(),
  unit: createOptionalTextSchema(12).when('type', {
    is: 'measure',
    then: (schema) => schema.required(),
    otherwise: (schema) => schema.transform(() => null),
  }),
  min: limitSchema,
  max: limitSchema.test(
    'limit-order',
    { key: 'fleet.validation.limitOrder' },
    (max, { parent }) => max === null || parent.min === null || max >= parent.min,
  ),
});

export const checklistTemplateSchema = array(checklistItemSchema)
  .default([])
  .max(MAX_CHECKLIST_ITEM_COUNT)
  .test('unique-ids', (items) => new Set(items.map((item) => item?.id)).size === items.length);

/** Groups consecutive `items` that have the same `section`. */
export function groupChecklistItems<Item extends Pick<ChecklistTemplateItem, 'section'>>(
  items: Item[],
): ChecklistSection<Item>[] {
  const sections: ChecklistSection<Item>[] = [];
  for (const item of items) {
    const lastSection = sections[sections.length - 1];
    if (lastSection?.title === item.section) lastSection.items.push(item);
    else sections.push({ title: item.section, items: [item] });
  }
  return sections;
}
