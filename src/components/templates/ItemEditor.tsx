import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_NAME_LENGTH, MAX_PARAGRAPH_LENGTH, MAX_TITLE_LENGTH } from '../../config/limits';
import {
  createItemFormValues,
  ITEM_KINDS,
  type ItemDetails,
  itemFormSchema,
} from '../../domain/templateItemForm';
import { useBackButton } from '../../hooks/app/useBackButton';
import { useDraft } from '../../hooks/app/useDraft';
import { useFormChanges } from '../../hooks/app/useFormChanges';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ExpectedCodeField, ItemRuleFields, NumberLimitFields } from './ItemFields';
import { ITEM_KIND_DISPLAY } from './templateText';

interface ItemEditorProps {
  draftId: string;
  title: string;
  item: Partial<ItemDetails>;
  sectionNames: string[];
  canAddAnother: boolean;
  onSave: (details: ItemDetails, shouldAddAnother: boolean) => void;
  onClose: () => void;
}

export function ItemEditor({
  draftId,
  title,
  item,
  sectionNames,
  canAddAnother,
  onSave,
  onClose,
}: ItemEditorProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: createItemFormValues(item),
  });
  const { control, handleSubmit, setValue } = form;
  const draftSource = useFormChanges(form);
  useDraft('templateItem', draftId, draftSource);
  const [kind, section] = useWatch({ control, name: ['kind', 'section'] });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function requestClose(): void {
    if (draftSource.changes) {
      setIsConfirmingClose(true);
    } else {
      onClose();
    }
  }

  function submitItem(shouldAddAnother: boolean): void {
    void handleSubmit(details => onSave(details, shouldAddAnother))();
  }

  const isFocused = useIsFocused();
  useBackButton(requestClose, isFocused);

  const footer = canAddAnother ? (
    <Row align="stretch">
      <Button label="Save item" variant="secondary" onPress={() => submitItem(false)} />
      <Button label="Save and add another" onPress={() => submitItem(true)} style={styles.fill} />
    </Row>
  ) : (
    <Button label="Save item" onPress={() => submitItem(false)} />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} leading="close" onLeadingPress={requestClose} />}
      footer={footer}
    >
      <FormTextField
        control={control}
        name="label"
        label="What to check"
        placeholder="For example, Fire exit is clear"
        autoFocus={!item.label}
        maxLength={MAX_TITLE_LENGTH}
      />
      <Field label="Answer">
        <Row wrap role="radiogroup" aria-label="Answer">
          {ITEM_KINDS.map(option => (
            <Chip
              key={option}
              role="radio"
              fill
              {...ITEM_KIND_DISPLAY[option]}
              selected={option === kind}
              onPress={() => setValue('kind', option)}
            />
          ))}
        </Row>
      </Field>
      {kind === 'number' && <NumberLimitFields control={control} />}
      {kind === 'scan' && <ExpectedCodeField control={control} />}
      <ItemRuleFields control={control} />
      <FormTextField
        control={control}
        name="section"
        label="Section"
        placeholder="Optional, like Chillers"
        maxLength={MAX_NAME_LENGTH}
      />
      {sectionNames.length > 0 && (
        <Row wrap role="radiogroup" aria-label="Existing sections">
          {sectionNames.map(name => (
            <Chip
              key={name}
              role="radio"
              label={name}
              selected={name === section}
              onPress={() => setValue('section', name)}
            />
          ))}
        </Row>
      )}
      <FormTextField
        control={control}
        name="guidance"
        label="Guidance"
        placeholder="Optional: how to do the check"
        multiline
        maxLength={MAX_PARAGRAPH_LENGTH}
      />
      <ConfirmSheet
        visible={isConfirmingClose}
        title="Discard changes to this item?"
        message="The rest of the checklist stays as it is."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingClose(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
