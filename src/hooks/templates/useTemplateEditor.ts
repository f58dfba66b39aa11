import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type Dispatch, type SetStateAction, useEffect, useMemo, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { Template } from '../../database/schema/templates';
import {
  createDefaultSettings,
  normalizeSettings,
  templateFormSchema,
  type TemplateSettings,
} from '../../domain/templateForm';
import { createTemplate, editTemplate, type TemplateDraft } from '../../services/templates';
import { storeUnsavedTemplate, type UnsavedTemplate } from '../../services/unsavedTemplates';
import type { TemplateItem } from '../../types/api';
import { getChangedFields, hasFields } from '../../utils/changedFields';
import { describeError } from '../../utils/errorMessages';
import { type Action, useAction } from '../app/useAction';
import { type LeaveGuard, useLeaveGuard } from '../app/useLeaveGuard';
import { useNewId } from '../app/useNewId';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';

export type TemplateEditorTab = 'details' | 'items';

export interface TemplateEditorState {
  control: Control<TemplateSettings, unknown, TemplateSettings>;
  items: TemplateItem[];
  setItems: Dispatch<SetStateAction<TemplateItem[]>>;
  tab: TemplateEditorTab;
  setTab: (tab: TemplateEditorTab) => void;
  /** Moves on to the items if the details are valid. */
  continueToItems: () => void;
  guard: LeaveGuard;
  save: Action<[]>;
}

/** Edits `template`, or creates one. The arguments are read once, so a pull disturbs no draft. */
export function useTemplateEditor(
  template: Template | undefined,
  storedItems: TemplateItem[],
  unsavedChanges: UnsavedTemplate | null,
  isItemFormOpen: boolean,
): TemplateEditorState {
  const navigation = useNavigation();
  const { org, site } = useWorkspace();
  const context = useWriteContext(org.id);
  const { showSuccess, showError } = useToast();
  const newTemplateId = useNewId();
  const [initialDraft] = useState<TemplateDraft>(() => ({
    settings: template ? normalizeSettings(template) : createDefaultSettings(site.id),
    items: storedItems,
  }));
  const [items, setItems] = useState(unsavedChanges?.items ?? storedItems);
  const [tab, setTab] = useState<TemplateEditorTab>(template ? 'items' : 'details');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: { ...initialDraft.settings, ...unsavedChanges?.settings },
  });
  const formValues = useWatch({ control });
  const changes = useMemo((): UnsavedTemplate | null => {
    const settings = getChangedFields<Partial<TemplateSettings>>(initialDraft.settings, formValues);
    const changedItems = items === initialDraft.items ? undefined : items;
    return hasFields(settings) || changedItems ? { settings, items: changedItems } : null;
  }, [initialDraft, formValues, items]);
  const leaveGuard = useLeaveGuard(changes !== null || isItemFormOpen);
  const templateId = template?.id;
  const [isRestored] = useState(unsavedChanges !== null);

  useEffect(() => {
    if (isRestored) {
      showSuccess('Your unsaved changes are back');
    }
  }, [isRestored, showSuccess]);

  useEffect(() => {
    storeUnsavedTemplate(context, templateId, changes).catch(error =>
      showError(describeError(error)),
    );
  }, [context, templateId, changes, showError]);

  const discard = useAction(async () => {
    await storeUnsavedTemplate(context, templateId, null);
    leaveGuard.confirmLeave();
  });
  const guard = { ...leaveGuard, confirmLeave: discard.run };

  function showItems(): void {
    Keyboard.dismiss();
    setTab('items');
  }

  async function saveTemplate(settings: TemplateSettings): Promise<void> {
    if (items.length === 0) {
      showItems();
      showError('Add at least one item before saving.');
      return;
    }
    if (template) {
      await editTemplate(context, template.id, initialDraft, { settings, items });
    } else {
      await createTemplate(context, newTemplateId, { settings, items });
    }
    await storeUnsavedTemplate(context, templateId, null);
    showSuccess('Template saved');
    guard.allowLeave();
    navigation.goBack();
  }

  const save = useAction(() => handleSubmit(saveTemplate, () => setTab('details'))());
  const continueToItems = (): void => void handleSubmit(showItems)();
  return { control, items, setItems, tab, setTab, continueToItems, guard, save };
}
