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
import type { ScreenProps } from '../../types/navigation';

interface StoredTemplateProps {
  templateId: string;
}

function StoredTemplate({ templateId }: StoredTemplateProps): ReactElement {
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
    <TemplateEditor template={template} items={items} />
  ) : (
    <ReadOnlyTemplate template={template} items={items} />
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactElement {
  const { member } = useWorkspace();
  const { templateId } = route.params;
  if (!isManager(member)) {
    return <UnavailableScreen title="Template" />;
  }
  return templateId ? <StoredTemplate templateId={templateId} /> : <TemplateEditor items={[]} />;
}
