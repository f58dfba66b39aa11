import { type ReactElement, useState } from 'react';
import { Archive } from 'react-native-feather/icons/Archive';
import { RotateCcw } from 'react-native-feather/icons/RotateCcw';
import type { OrgDirectory } from '../../database/queries/organisation';
import type { Site } from '../../database/schema/organisation';
import { useAction } from '../../hooks/app/useAction';
import { useToast } from '../../hooks/app/useToast';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { setSiteArchived } from '../../services/sites';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface ArchiveSiteButtonProps {
  directory: OrgDirectory;
  site: Site;
}

/** Archives the site, or restores it. */
export function ArchiveSiteButton({ directory, site }: ArchiveSiteButtonProps): ReactElement {
  const context = useWriteContext(site.orgId);
  const { showSuccess, showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const change = useAction(async (isArchived: boolean) => {
    await setSiteArchived(context, site, isArchived);
    setIsConfirming(false);
    showSuccess(isArchived ? 'Site archived' : 'Site restored');
  });

  // Manage opens only from a site, so with none left nobody could restore one.
  function requestArchiving(): void {
    if (directory.sites.some(({ id, archived }) => id !== site.id && !archived)) {
      setIsConfirming(true);
    } else {
      showError('This is your only open site. Add another before you archive it.');
    }
  }

  if (site.archived) {
    return (
      <Button
        label="Restore site"
        variant="secondary"
        icon={RotateCcw}
        loading={change.isRunning}
        onPress={() => change.run(false)}
      />
    );
  }
  return (
    <>
      <Button
        label="Archive site"
        variant="dangerOutline"
        icon={Archive}
        onPress={requestArchiving}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={`Archive ${site.name}?`}
        message="Anyone on shift there can still clock out, and then nobody can open it. Its records are kept, and you can restore it at any time."
        confirmLabel="Archive"
        loading={change.isRunning}
        onConfirm={() => change.run(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
