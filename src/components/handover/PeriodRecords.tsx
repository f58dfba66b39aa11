import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { X } from 'react-native-feather/icons/X';
import { listFailedChecks, type PeriodChecks } from '../../database/queries/handovers';
import type { Handover } from '../../database/schema/handovers';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMissedChecklists } from '../../hooks/handover/useMissedChecklists';
import { joinDetails } from '../../utils/text';
import { ChecklistListRow } from '../checklists/ChecklistListRow';
import { ExpandableGroup } from '../ui/ExpandableGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface PeriodRecordsProps {
  handover: Handover;
  /** Replaces the device's own records. */
  serverChecks: PeriodChecks | undefined;
}

/** What the checklist records show for the handover's period, whatever its note says. */
export function PeriodRecords({ handover, serverChecks }: PeriodRecordsProps): ReactElement {
  const navigation = useNavigation();
  const { formatTime } = useTimeFormat();
  const localChecks = useLiveQuery(listFailedChecks, handover);
  const failedChecks = serverChecks?.failedChecks ?? localChecks ?? [];
  const missedRows = useMissedChecklists(handover, serverChecks?.overviews);

  function openRecord({ runId }: { runId: string }): void {
    navigation.navigate('RunRecord', { runId });
  }

  return (
    <>
      {failedChecks.length > 0 && (
        <Section title="Failed checks">
          <ExpandableGroup>
            {failedChecks.map(check => (
              <ListRow
                key={check.id}
                icon={X}
                tone="danger"
                title={check.item.label}
                subtitle={joinDetails(
                  check.item.critical && 'Critical',
                  check.checklistName,
                  formatTime(check.answeredAt),
                )}
                onPress={() => openRecord(check)}
              />
            ))}
          </ExpandableGroup>
        </Section>
      )}
      {missedRows.length > 0 && (
        <Section title="Missed checklists">
          <ExpandableGroup>
            {missedRows.map(row => (
              <ChecklistListRow
                key={row.runId}
                row={row}
                onPress={row.overview ? openRecord : undefined}
              />
            ))}
          </ExpandableGroup>
        </Section>
      )}
    </>
  );
}
