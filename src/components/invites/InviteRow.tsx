import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronRight } from 'react-native-feather/icons/ChevronRight';
import { Mail } from 'react-native-feather/icons/Mail';
import { ROLE_LABELS } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { spacing } from '../../styles/metrics';
import type { Schemas } from '../../types/api';
import { formatCount, joinDetails } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { InviteStatusBadge } from './InviteStatusBadge';

interface InviteRowProps {
  invite: Schemas['InviteSummary'];
  onPress: () => void;
}

/** An address cannot wrap at a space, so it gets the row's full width and the badge goes below. */
export function InviteRow({ invite, onPress }: InviteRowProps): ReactElement {
  const { sites } = useWorkspace();
  const { email, role, siteIds, status } = invite;
  const siteText =
    siteIds.length > 1
      ? formatCount(siteIds.length, 'site')
      : sites.find(site => site.id === siteIds[0])?.name;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile icon={Mail} />
      <Column gap="xs" style={styles.text}>
        <Typography variant="rowTitle">{email}</Typography>
        <Row gap="sm" wrap>
          <InviteStatusBadge status={status} />
          <Typography variant="detail" color="textMuted" style={styles.details}>
            {joinDetails(ROLE_LABELS[role], siteText)}
          </Typography>
        </Row>
      </Column>
      <Icon source={ChevronRight} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  details: { flexShrink: 1 },
});
