import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UploadCloud } from 'react-native-feather/icons/UploadCloud';
import { formatMinutes, formatSessionTimes } from '../../domain/timeReview';
import { useTextScale } from '../../hooks/app/useTextScale';
import { useRecordSite } from '../../hooks/sites/useRecordSite';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { RecordRow } from '../ui/RecordRow';
import { Typography } from '../ui/Typography';
import { renderSessionBadges } from './sessionBadges';

type TimesheetSession = Schemas['TimesheetSession'];

interface HoursRowProps {
  workSession: TimesheetSession;
  /** Every session of the same date, this one included. */
  daySessions: TimesheetSession[];
  hasUnsentReview: boolean;
}

// Fits the widest date at the default text size, so that every row's text starts in line.
const DATE_WIDTH = 48;

export function HoursRow({
  workSession,
  daySessions,
  hasUnsentReview,
}: HoursRowProps): ReactElement {
  const styles = useStyles();
  const dateWidth = DATE_WIDTH * useTextScale() + 2 * spacing.xs;
  const navigation = useNavigation();
  const { clockIn, siteDate, end, workedMinutes, overlapMinutes } = workSession;
  const { siteName, timeZone, timeFormat } = useRecordSite(clockIn.siteId, clockIn.deviceTime);
  const dayMinutes = daySessions.reduce((sum, other) => sum + other.workedMinutes, 0);
  const badges = renderSessionBadges(workSession);
  if (hasUnsentReview) {
    badges.push(<Badge key="unsent" label="Your review is waiting to sync" icon={UploadCloud} />);
  }
  return (
    <RecordRow
      leading={
        <View style={[styles.date, { minWidth: dateWidth }]}>
          <Typography variant="caption" color="primary">
            {format(parseISO(siteDate), 'EEE')}
          </Typography>
          <Typography variant="badge" color="primary">
            {format(parseISO(siteDate), 'd MMM')}
          </Typography>
        </View>
      }
      title={end === null ? 'No clock-out, not counted' : formatMinutes(workedMinutes)}
      subtitle={joinDetails(
        formatSessionTimes(workSession, timeZone, timeFormat),
        siteName,
        overlapMinutes > 0 && `${formatMinutes(overlapMinutes)} counted in another shift`,
        daySessions.length > 1 && `${formatMinutes(dayMinutes)} that day`,
      )}
      badges={badges}
      onPress={() => navigation.navigate('WorkSession', { workSession })}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    date: {
      alignItems: 'center',
      padding: spacing.xs,
      borderRadius: radius.tile,
      backgroundColor: colors.primaryTint,
    },
  }),
);
