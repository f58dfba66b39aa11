import { createItem } from '../../../dev/testing/templates';
import { duplicateItem, moveItem, moveSection, upsertItem } from '../templateItemOrder';

const doors = createItem({ label: 'Doors', section: 'Safety' });
const alarm = createItem({ label: 'Alarm', section: 'Safety' });
const fridge = createItem({ label: 'Fridge', section: 'Chillers' });
const items = [doors, alarm, fridge];

it('adds an item at the end of its section', () => {
  const lights = createItem({ section: 'Safety' });

  expect(upsertItem(items, lights)).toEqual([doors, alarm, lights, fridge]);
});

it('keeps the index of an edited item', () => {
  const editedItem = { ...doors, label: 'Back doors' };

  expect(upsertItem(items, editedItem)).toEqual([editedItem, alarm, fridge]);
});

it('inserts a copy after its original, with a new id', () => {
  expect(duplicateItem(items, doors.id, 'copy')[1]).toEqual({ ...doors, id: 'copy' });
});

it('swaps items within a section', () => {
  expect(moveItem(items, alarm.id, -1)).toEqual([alarm, doors, fridge]);
});

it('moves the last item of a section into the next section', () => {
  expect(moveItem(items, alarm.id, 1)).toEqual([doors, { ...alarm, section: 'Chillers' }, fridge]);
});

it('moves a section with all of its items', () => {
  expect(moveSection(items, 'Safety', 1)).toEqual([fridge, doors, alarm]);
});
