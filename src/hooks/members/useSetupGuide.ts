import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { isAdmin } from '../../domain/permissions';
import { useListInvitesQuery } from '../../store/api/inviteApi';
import { useAction } from '../app/useAction';
import { useLiveQuery } from '../app/useLiveQuery';
import { useUserServices } from '../app/useUserServices';
import { useMembers } from '../sites/useMembers';
import { useWorkspace } from '../sites/useWorkspace';
import { useTemplateSummaries } from '../templates/useTemplateSummaries';

interface SetupGuideState {
  hasTemplate: boolean;
  hasInvited: boolean;
  hide: () => void;
}

/** Returns null unless the user is an admin with a step left, who has not hidden the guide. */
export function useSetupGuide(): SetupGuideState | null {
  const { database } = useUserServices();
  const { org, member } = useWorkspace();
  const { members } = useMembers();
  const templates = useTemplateSummaries();
  const hiddenKey = `isSetupGuideHidden:${org.id}`;
  const isHidden = useLiveQuery(findLocalValue<boolean>, hiddenKey);
  const hiding = useAction(() =>
    database.write(transaction => saveLocalValue(transaction, hiddenKey, true)),
  );
  const isShown = isAdmin(member) && isHidden === null;
  const invites = useListInvitesQuery(org.id, { skip: !isShown || members.length !== 1 });
  const hasInvited = members.length > 1 || Boolean(invites.currentData?.length);

  if (!isShown || !templates || members.length === 0) {
    return null;
  }
  const hasTemplate = templates.length > 0;
  return hasTemplate && hasInvited ? null : { hasTemplate, hasInvited, hide: hiding.run };
}
