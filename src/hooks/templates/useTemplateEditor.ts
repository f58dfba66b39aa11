import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type Dispatch, type SetStateAction, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { Template } from '../../database/schema/templates';
import {
  createDefaultSettings,
  normalizeSettings,
  templateFormSchema,
  type TemplateSettings,
} from '../../domain/templateForm';
import type { ItemDetails } from '../../domain/templateItemForm';
import { deleteFormDraft } from '../../services/formDrafts';
import { createTemplate, editTemplate, type TemplateDraft } from '../../services/templates';
import type { TemplateItem } from '../../types/api';
import { type Action, useAction } from '../app/useAction';
import { useDraftGuard } from '../app/useDraftGuard';
import { type FormChanges, useFormChanges } from '../app/useFormChanges';
import { useInputSaver } from '../app/useInputSaver';
import type { LeaveGuard } from '../app/useLeaveGuard';
import { useNewId } from '../app/useNewId';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';

export type TemplateEditorTab = 'details' | 'items';

export type OpenItem = Pick<TemplateItem, 'id'> & Partial<ItemDetails>;

/** What covers the editor. Each of these forms keeps its text in a draft of its own. */
export type OpenForm = { name: 'templateItem'; item: OpenItem } | { name: 'itemImport' };

/** A null part is unchanged, so that restoring the rest keeps a colleague's edit of it. */
interface TemplateChanges {
  settings: FormChanges<TemplateSettings> | null;
  items: TemplateItem[] | null;
  /** The version from which `items` were edited. */
  versionId: string | null;
  openForm: OpenForm | null;
}

export interface TemplateEditorState {
  /** The `subjectId` of the editor's drafts. */
  draftId: string;
  openForm: OpenForm | null;
  /** Opens a form with no draft, or closes the open one for null. */
  switchOpenForm: (openForm: OpenForm | null) => void;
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
): TemplateEditorState {
  const navigation = useNavigation();
  const { org, site } = useWorkspace();
  const context = useWriteContext(org.id);
  const { showSuccess, showError } = useToast();
  const saveInput = useInputSaver();
  const newTemplateId = useNewId();
  const [initialDraft] = useState<TemplateDraft>(() => ({
    settings: template ? normalizeSettings(template) : createDefaultSettings(site.id),
    items: storedItems,
  }));
  const [items, setItems] = useState(storedItems);
  const [versionId, setVersionId] = useState(template?.currentVersionId ?? null);
  const [openForm, setOpenForm] = useState<OpenForm | null>(null);
  // Only Details shows that a template is inactive, and a copy needs its name changed there.
  const [tab, setTab] = useState<TemplateEditorTab>(template?.active ? 'items' : 'details');
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: initialDraft.settings,
  });
  const { control, handleSubmit } = form;
  const settingsSource = useFormChanges(form);
  const changes: TemplateChanges = {
    settings: settingsSource.changes,
    items: items === initialDraft.items ? null : items,
    versionId: items === initialDraft.items ? null : versionId,
    openForm,
  };
  const draftId = template?.id ?? org.id;
  const guard = useDraftGuard('template', draftId, {
    changes: Object.values(changes).some(Boolean) ? changes : null,
    restore: draft => {
      if (draft.settings) {
        settingsSource.restore(draft.settings);
      }
      setItems(draft.items ?? initialDraft.items);
      setVersionId(draft.versionId ?? versionId);
      setOpenForm(draft.openForm);
    },
  });

  function switchOpenForm(nextForm: OpenForm | null): void {
    void saveInput(() =>
      context.database.write(async transaction => {
        await deleteFormDraft(transaction, 'templateItem', draftId);
        await deleteFormDraft(transaction, 'itemImport', draftId);
      }),
    );
    setOpenForm(nextForm);
  }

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
      await editTemplate(context, template.id, { ...initialDraft, versionId }, { settings, items });
    } else {
      await createTemplate(context, newTemplateId, { settings, items });
    }
    showSuccess('Template saved');
    guard.allowLeave();
    navigation.goBack();
  }

  const save = useAction(() => handleSubmit(saveTemplate, () => setTab('details'))());
  const continueToItems = (): void => void handleSubmit(showItems)();
  return {
    draftId,
    openForm,
    switchOpenForm,
    control,
    items,
    setItems,
    tab,
    setTab,
    continueToItems,
    guard,
    save,
  };
}
