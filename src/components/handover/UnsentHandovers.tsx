import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { FileText } from 'react-native-feather/icons/FileText';
import { Send } from 'react-native-feather/icons/Send';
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
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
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
      <Row>
        <IconTile icon={Send} tone="warning" />
        <Typography role="heading" variant="rowTitle" style={styles.title}>
          Your handover was not sent
        </Typography>
      </Row>
      <Typography color="textMuted">
        Your shift at {siteName ?? 'another site'} was ended elsewhere, so this is still only on
        your phone.
      </Typography>
      <ListGroup>
        {draft.newIncidents.map(incident => (
          <ListRow
            key={incident.id}
            icon={AlertTriangle}
            tone="warning"
            title={getIncidentTitle(incident)}
            subtitle="Incident"
          />
        ))}
        {draft.newTasks.map(task => (
          <ListRow key={task.id} icon={CheckCircle} title={task.title} subtitle="Task" />
        ))}
        {draft.note.trim() !== '' && (
          <ListRow icon={FileText} title="Your note, as a task">
            <Typography variant="detail" color="textMuted" numberOfLines={4}>
              {draft.note.trim()}
            </Typography>
          </ListRow>
        )}
      </ListGroup>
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

const styles = StyleSheet.create({
  title: { flex: 1 },
});
