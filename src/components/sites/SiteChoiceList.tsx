import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Search } from 'react-native-feather/icons/Search';
import type { Site } from '../../database/schema/organisation';
import { ROLE_LABELS } from '../../domain/permissions';
import { groupSitesByRegion } from '../../domain/siteChoices';
import type { OrgChoice } from '../../hooks/sites/useSitePicker';
import { spacing } from '../../styles/metrics';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { KeyboardPaddedScrollView } from '../ui/KeyboardPaddedScrollView';
import { Row } from '../ui/Layout';
import { ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';
import { OrgWithoutSites } from './OrgWithoutSites';

interface SiteChoiceListProps {
  orgs: OrgChoice[];
  searchText: string;
  activeSiteId: string | undefined;
  onSelect: (site: Site) => void;
}

type ChoiceItem = { key: string } & (
  | { kind: 'org'; org: OrgChoice }
  | { kind: 'notice'; org: OrgChoice }
  | { kind: 'region'; name: string }
  | { kind: 'site'; site: Site; isFirst: boolean; isLast: boolean }
);

function listOrgItems(org: OrgChoice, searchText: string): ChoiceItem[] {
  const groups = groupSitesByRegion(org.sites, org.regions, searchText);
  if (searchText && groups.length === 0) {
    return [];
  }
  const items: ChoiceItem[] = [{ kind: 'org', key: org.orgId, org }];
  if (groups.length === 0) {
    items.push({ kind: 'notice', key: `${org.orgId}:notice`, org });
  }
  for (const { region, sites } of groups) {
    if (region || groups.length > 1) {
      const key = region?.id ?? `${org.orgId}:other`;
      items.push({ kind: 'region', key, name: region?.name ?? 'Other sites' });
    }
    for (const [index, site] of sites.entries()) {
      const isLast = index === sites.length - 1;
      items.push({ kind: 'site', key: site.id, site, isFirst: index === 0, isLast });
    }
  }
  return items;
}

export function SiteChoiceList({
  orgs,
  searchText,
  activeSiteId,
  onSelect,
}: SiteChoiceListProps): ReactElement {
  function renderItem({ item }: { item: ChoiceItem }): ReactElement {
    switch (item.kind) {
      case 'org':
        return (
          <Row justify="space-between" wrap style={styles.org}>
            <Typography role="heading" variant="heading" style={styles.orgName}>
              {item.org.orgName}
            </Typography>
            <Badge label={ROLE_LABELS[item.org.role]} />
          </Row>
        );
      case 'notice':
        return item.org.isLoaded ? (
          <Card>
            <OrgWithoutSites org={item.org} compact />
          </Card>
        ) : (
          <OrgWithoutSites org={item.org} compact />
        );
      case 'region':
        return (
          <Typography role="heading" variant="overline" color="textMuted" style={styles.region}>
            {item.name}
          </Typography>
        );
      case 'site':
        return (
          <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <ListRow
              icon={MapPin}
              title={item.site.name}
              accessory={
                item.site.id === activeSiteId ? (
                  <Badge label="Current" tone="success" icon={Check} />
                ) : undefined
              }
              onPress={() => onSelect(item.site)}
            />
          </ListGroupItem>
        );
    }
  }

  return (
    <FlashList
      data={orgs.flatMap(org => listOrgItems(org, searchText))}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={KeyboardPaddedScrollView}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState icon={Search} title="No site matches" message="Try another site or region." />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  org: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  orgName: { flexShrink: 1 },
  region: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
