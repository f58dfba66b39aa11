import type { TemplateItem } from '../types/api';
import { groupBy } from '../utils/arrays';

// Every function here keeps the items of one section next to each other.

export type MoveDirection = -1 | 1;

function groupBySection(items: readonly TemplateItem[]): TemplateItem[][] {
  return [...groupBy(items, item => item.section).values()];
}

function moveElement<Element>(
  elements: readonly Element[],
  index: number,
  direction: MoveDirection,
): Element[] {
  const result = [...elements];
  const movedElements = result.splice(index, 1);
  result.splice(Math.max(0, index + direction), 0, ...movedElements);
  return result;
}

/** Replaces `item` in place. A new item, or one whose section changed, ends its section. */
export function upsertItem(items: readonly TemplateItem[], item: TemplateItem): TemplateItem[] {
  const storedItem = items.find(({ id }) => id === item.id);
  if (storedItem?.section === item.section) {
    return items.map(other => (other === storedItem ? item : other));
  }
  return groupBySection([...items.filter(other => other !== storedItem), item]).flat();
}

export function duplicateItem(
  items: readonly TemplateItem[],
  itemId: string,
  copyId: string,
): TemplateItem[] {
  return items.flatMap(item => (item.id === itemId ? [item, { ...item, id: copyId }] : [item]));
}

/** At the edge of its section, the item joins the adjacent section instead of passing an item. */
export function moveItem(
  items: readonly TemplateItem[],
  itemId: string,
  direction: MoveDirection,
): TemplateItem[] {
  const index = items.findIndex(({ id }) => id === itemId);
  const adjacentItem = items[index + direction];
  if (adjacentItem && adjacentItem.section !== items[index]?.section) {
    const { section } = adjacentItem;
    return items.map(item => (item.id === itemId ? { ...item, section } : item));
  }
  return moveElement(items, index, direction);
}

export function moveSection(
  items: readonly TemplateItem[],
  section: string | null,
  direction: MoveDirection,
): TemplateItem[] {
  const groups = groupBySection(items);
  const index = groups.findIndex(group => group[0]?.section === section);
  return moveElement(groups, index, direction).flat();
}

export function listSectionNames(items: readonly TemplateItem[]): string[] {
  return [...new Set(items.flatMap(item => item.section ?? []))];
}
