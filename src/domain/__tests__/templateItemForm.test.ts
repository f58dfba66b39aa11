import { createItemFormValues, itemFormSchema, type ItemFormValues } from '../templateItemForm';

function parseForm(overrides: Partial<ItemFormValues>) {
  return itemFormSchema.safeParse({ ...createItemFormValues({ label: 'Fridge' }), ...overrides });
}

it('reads a negative limit with a decimal comma', () => {
  const { data } = parseForm({ kind: 'number', min: '-18,5' });

  expect(data).toMatchObject({ min: -18.5 });
});

it('reads a limit of zero', () => {
  const { data } = parseForm({ kind: 'number', max: '0' });

  expect(data).toMatchObject({ max: 0 });
});

it('drops the fields of another kind', () => {
  const { data } = parseForm({ kind: 'photo', min: '4..5', expectedCode: '1', critical: true });

  expect(data).toMatchObject({ min: null, expectedCode: null, critical: false });
});

it.each<[Partial<ItemFormValues>, string]>([
  [{ label: ' ' }, 'label'],
  [{ kind: 'number', min: '4..5' }, 'min'],
  [{ kind: 'number', min: '5', max: '1' }, 'max'],
  [{ kind: 'number', critical: true }, 'max'],
  [{ kind: 'scan', critical: true }, 'expectedCode'],
])('reports %j on %s', (values, fieldName) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [fieldName] }]);
});
