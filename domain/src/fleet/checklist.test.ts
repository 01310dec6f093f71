import {
  checklistTemplateSchema,
  getStarterChecklist,
  LANGUAGES,
  moveChecklistItem,
  moveChecklistSection,
  removeChecklistSection,
  renameChecklistSection,
  saveChecklistItem,
  VEHICLE_CATEGORIES,
} from '..';

const checklist = [
  { id: 'oil', section: 'Engine' },
  { id: 'belt', section: 'Engine' },
  { id: 'pad', section: 'Brakes' },
];
const measurement = { id: 'pad', label: 'Pad', type: 'measure', unit: 'mm', min: 4, max: 30 };

function listPaths(items) {
  return items.map(({ section, id }) => `${section}/${id}`).join(' ');
}

describe.each(VEHICLE_CATEGORIES)('the starter checklist for %s', (category) => {
  it.each(LANGUAGES)('is valid and has no limits in %s', (language) => {
    const items = getStarterChecklist(category, language);

    expect(checklistTemplateSchema.validateSync(items)).toEqual(items);
    expect(items.filter(({ min, max }) => min !== null || max !== null)).toEqual([]);
  });
});

it.each([
  ['a repeated id', [measurement, measurement]],
  ['a maximum below the minimum', [{ ...measurement, max: 3 }]],
  ['a measurement without a unit', [{ ...measurement, unit: ' ' }]],
])('refuses %s', (_, items) => {
  expect(checklistTemplateSchema.isValidSync(items)).toBe(false);
});

it('drops the unit and limits of an item that is not a measurement', () => {
  expect(checklistTemplateSchema.validateSync([{ ...measurement, type: 'tick' }])).toMatchObject([
    { unit: null, min: null, max: null },
  ]);
});

it.each([
  [
    'moves an item within its section',
    moveChecklistItem(checklist, 'oil', 1),
    'Engine/belt Engine/oil Brakes/pad',
  ],
  [
    'moves an item into the next section',
    moveChecklistItem(checklist, 'belt', 1),
    'Engine/oil Brakes/belt Brakes/pad',
  ],
  [
    'keeps the first item first',
    moveChecklistItem(checklist, 'oil', -1),
    'Engine/oil Engine/belt Brakes/pad',
  ],
  ['moves a section', moveChecklistSection(checklist, 1, -1), 'Brakes/pad Engine/oil Engine/belt'],
  ['renames a section', renameChecklistSection(checklist, 0, 'Motor'), 'Motor/oil Motor/belt Brakes/pad'],
  ['removes a section', removeChecklistSection(checklist, 0), 'Brakes/pad'],
  [
    'adds an item to its section',
    saveChecklistItem(checklist, { id: 'air', section: 'Engine' }),
    'Engine/oil Engine/belt Engine/air Brakes/pad',
  ],
  [
    'adds a new section last',
    saveChecklistItem(checklist, { id: 'horn', section: 'Cab' }),
    'Engine/oil Engine/belt Brakes/pad Cab/horn',
  ],
])('%s', (_, editedChecklist, expectedPaths) => {
  expect(listPaths(editedChecklist)).toBe(expectedPaths);
});
