import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Crosshair } from 'react-native-feather/icons/Crosshair';
import { Flag } from 'react-native-feather/icons/Flag';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { describeGeofence, formatDistance } from '../../domain/clockText';
import { useIsNarrowLayout } from '../../hooks/app/useIsNarrowLayout';
import type { SiteLocation } from '../../hooks/clock/useSiteLocation';
import { spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';
import { ZoneDiagram } from './ZoneDiagram';

interface ZoneCardProps {
  radiusM: number;
  location: SiteLocation;
}

function getHeadline({ geofence, status }: SiteLocation): string {
  if (geofence) {
    return describeGeofence(geofence);
  }
  return status === 'locating' ? 'Finding your location' : 'We could not find your location';
}

function LocationDetail({ location }: Pick<ZoneCardProps, 'location'>): ReactElement {
  const colors = useColors();
  const { locationFix, status } = location;
  if (status === 'locating') {
    return (
      <Row>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Typography color="textMuted" style={styles.hint}>
          This is quicker near a window
        </Typography>
      </Row>
    );
  }
  if (!locationFix || location.isReasonRequired) {
    return <Badge tone="warning" icon={Flag} label="Your supervisor will review this" />;
  }
  if (locationFix.mocked) {
    return <Badge tone="warning" icon={Flag} label="Simulated location, will be reviewed" />;
  }
  const accuracy = formatDistance(Math.max(1, locationFix.accuracyM));
  return <Badge tone="success" icon={Crosshair} label={`Location accurate to ${accuracy}`} />;
}

/** The distance to the site, or the progress of the search for it. */
export function ZoneCard({ radiusM, location }: ZoneCardProps): ReactElement {
  const hasNoFix = location.status === 'no_fix';
  // With little room, the diagram would push the required reason out of view.
  const showsDiagram = !(useIsNarrowLayout() && location.isReasonRequired);
  return (
    <Card style={[styles.card, hasNoFix && styles.cardWithRetry]}>
      {showsDiagram && <ZoneDiagram radiusM={radiusM} geofence={location.geofence} />}
      <Typography variant="title" align="center" style={styles.headline}>
        {getHeadline(location)}
      </Typography>
      <LocationDetail location={location} />
      {hasNoFix && <TextButton label="Try again" icon={RefreshCw} onPress={location.retry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  cardWithRetry: { paddingBottom: spacing.sm },
  headline: { fontSize: 20, lineHeight: 26 },
  hint: { flexShrink: 1, paddingVertical: 2 },
});
