import type { ReactElement } from 'react';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { ReadOnlyTemplate } from '../../components/templates/ReadOnlyTemplate';
import { TemplateEditor } from '../../components/templates/TemplateEditor';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { findTemplateWithItems } from '../../database/queries/templateEditing';
import { canEditTemplate, isManager } from '../../domain/permissions';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { findUnsavedTemplate, type UnsavedTemplate } from '../../services/unsavedTemplates';
import type { ScreenProps } from '../../types/navigation';

interface StoredTemplateProps {
  templateId: string;
  unsavedChanges: UnsavedTemplate | null;
}

function StoredTemplate({ templateId, unsavedChanges }: StoredTemplateProps): ReactElement {
  const { member } = useWorkspace();
  const stored = useLiveQuery(findTemplateWithItems, templateId);

  if (stored === null) {
    return <UnavailableScreen title="Template" />;
  }
  if (!stored?.items) {
    return <Screen header={<ScreenHeader title="Template" />}>{stored && <Skeleton />}</Screen>;
  }
  const { template, items } = stored;
  return canEditTemplate(member, template.siteIds) ? (
    <TemplateEditor template={template} items={items} unsavedChanges={unsavedChanges} />
  ) : (
    <ReadOnlyTemplate template={template} items={items} />
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactElement {
  const { org, member } = useWorkspace();
  const { templateId } = route.params;
  const unsavedChanges = useLiveQuery(findUnsavedTemplate, org.id, templateId);
  if (!isManager(member)) {
    return <UnavailableScreen title="Template" />;
  }
  if (unsavedChanges === undefined) {
    return <Screen header={<ScreenHeader title="Template" />} />;
  }
  return templateId ? (
    <StoredTemplate templateId={templateId} unsavedChanges={unsavedChanges} />
  ) : (
    <TemplateEditor items={[]} unsavedChanges={unsavedChanges} />
  );
}
