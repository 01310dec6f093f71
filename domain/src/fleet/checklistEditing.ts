import { groupChecklistItems, type ChecklistTemplateItem } from './checklist';

type Checklist = ChecklistTemplateItem[];

/** -1 is towards the start of the checklist. */
export type MoveDirection = -1 | 1;

function swapWithNeighbor<Element>(elements: Element[], index: number, direction: MoveDirection): Element[] {
  const element = elements[index];
  const neighbor = elements[index + direction];
  if (element === undefined || neighbor === undefined) return elements;
  const swappedElements = [...elements];
  swappedElements[index] = neighbor;
  swappedElements[index + direction] = element;
  return swappedElements;
}

/** Moves an item one step. At the edge of its section, the step is into the neighbouring section. */
export function moveChecklistItem(checklist: Checklist, itemId: string, direction: MoveDirection): Checklist {
  const index = checklist.findIndex(({ id }) => id === itemId);
  const neighbor = checklist[index + direction];
  if (neighbor === undefined || neighbor.section === checklist[index]?.section) {
    return swapWithNeighbor(checklist, index, direction);
  }
  return checklist.map((item) => (item.id === itemId ? { ...item, section: neighbor.section } : item));
}

export function moveChecklistSection(
  checklist: Checklist,
  sectionIndex: number,
  direction: MoveDirection,
): Checklist {
  return swapWithNeighbor(groupChecklistItems(checklist), sectionIndex, direction).flatMap(
    ({ items }) => items,
  );
}

export function renameChecklistSection(
  checklist: Checklist,
  sectionIndex: number,
  title: string | null,
): Checklist {
  return groupChecklistItems(checklist).flatMap(({ items }, index) =>
    index === sectionIndex ? items.map((item) => ({ ...item, section: title })) : items,
  );
}

export function removeChecklistSection(checklist: Checklist, sectionIndex: number): Checklist {
  return groupChecklistItems(checklist).flatMap(({ items }, index) => (index === sectionIndex ? [] : items));
}

/** Replaces the item with the same id, or adds `item` to the end of its section or of the checklist. */
export function saveChecklistItem(checklist: Checklist, item: ChecklistTemplateItem): Checklist {
  if (checklist.some(({ id }) => id === item.id)) {
    return checklist.map((storedItem) => (storedItem.id === item.id ? item : storedItem));
  }
  const lastSiblingIndex = checklist.map(({ section }) => section).lastIndexOf(item.section);
  const index = lastSiblingIndex === -1 ? checklist.length : lastSiblingIndex + 1;
  return [...checklist.slice(0, index), item, ...checklist.slice(index)];
}
