import { type ReactElement, useState } from 'react';
import { getIncidentTitle } from '../../domain/incidents';
import { useAction } from '../../hooks/app/useAction';
import { useAdapters } from '../../hooks/app/useAdapters';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useToast } from '../../hooks/app/useToast';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { StoredHandoverDraft } from '../../services/handoverDrafts';
import {
  discardUnsentHandover,
  listUnsentHandovers,
  sendUnsentHandover,
} from '../../services/unsentHandovers';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';

interface UnsentHandoversProps {
  openClockInId: string | null;
}

function UnsentHandoverCard({ draft }: { draft: StoredHandoverDraft }): ReactElement {
  const context = useWriteContext(draft.orgId);
  const { files } = useAdapters();
  const { showSuccess } = useToast();
  const siteName = useWorkspace().sites.find(({ id }) => id === draft.siteId)?.name;
  const [isConfirming, setIsConfirming] = useState(false);
  const send = useAction(async () => {
    await sendUnsentHandover(context, draft);
    showSuccess('Passed on to the next shift');
  });
  const discard = useAction(() => {
    setIsConfirming(false);
    return discardUnsentHandover(context, files, draft.clockInId);
  });
  return (
    <Card>
      <Typography variant="rowTitle">Your handover was not sent</Typography>
      <Typography color="textMuted">
        Your shift at {siteName ?? 'another site'} was ended elsewhere, so this is still only on
        your phone.
      </Typography>
      {draft.newIncidents.map(incident => (
        <Typography key={incident.id}>Incident: {getIncidentTitle(incident)}</Typography>
      ))}
      {draft.newTasks.map(task => (
        <Typography key={task.id}>Task: {task.title}</Typography>
      ))}
      {draft.note.trim() !== '' && (
        <Typography numberOfLines={4}>Note (becomes a task): {draft.note.trim()}</Typography>
      )}
      <Button label="Send now" compact loading={send.isRunning} onPress={send.run} />
      <TextButton label="Discard" color="textMuted" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title="Discard this handover?"
        message="Nobody will see its note, tasks or incidents."
        confirmLabel="Discard handover"
        onConfirm={discard.run}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

/** The drafts of work sessions that another phone or a supervisor's correction closed. */
export function UnsentHandovers({ openClockInId }: UnsentHandoversProps): ReactElement {
  const drafts = useLiveQuery(listUnsentHandovers, useWorkspace().org.id, openClockInId) ?? [];
  return (
    <>
      {drafts.map(draft => (
        <UnsentHandoverCard key={draft.clockInId} draft={draft} />
      ))}
    </>
  );
}
