import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Copy } from 'react-native-feather/icons/Copy';
import type { Template } from '../../database/schema/templates';
import { canAccessSite } from '../../domain/permissions';
import { useAction } from '../../hooks/app/useAction';
import { useNewId } from '../../hooks/app/useNewId';
import { useToast } from '../../hooks/app/useToast';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { duplicateTemplate } from '../../services/templates';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

interface DuplicateTemplateButtonProps {
  template: Template;
}

/** Copies the saved template for those of its sites that are the user's, and opens the copy. */
export function DuplicateTemplateButton({ template }: DuplicateTemplateButtonProps): ReactElement {
  const navigation = useNavigation();
  const { member } = useWorkspace();
  const context = useWriteContext(template.orgId);
  const { showSuccess } = useToast();
  const copyId = useNewId();
  const [isConfirming, setIsConfirming] = useState(false);
  const duplication = useAction(async () => {
    const siteIds = template.siteIds.filter(siteId => canAccessSite(member, siteId));
    await duplicateTemplate(context, template.id, copyId, siteIds);
    setIsConfirming(false);
    showSuccess('Copy saved as inactive');
    navigation.dispatch(StackActions.replace('TemplateEditor', { templateId: copyId }));
  });
  return (
    <>
      <IconButton icon={Copy} label="Duplicate template" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title={`Duplicate ${template.name}?`}
        message="The copy has the saved items and schedule. It stays inactive until you switch it on in Details."
        confirmLabel="Duplicate"
        destructive={false}
        loading={duplication.isRunning}
        onConfirm={duplication.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
