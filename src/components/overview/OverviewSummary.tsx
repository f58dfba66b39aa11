import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Flag } from 'react-native-feather/icons/Flag';
import { Users } from 'react-native-feather/icons/Users';
import { type SiteOverview, sortWorstFirst, sumFigures } from '../../domain/overview';
import { Row } from '../ui/Layout';
import { ListGroup } from '../ui/ListGroup';
import { MetricCard } from '../ui/MetricCard';
import { Section } from '../ui/Section';
import { SiteProgressRow } from './SiteProgressRow';

interface OverviewSummaryProps {
  sites: SiteOverview[];
  reviewCount: number;
}

const MAX_SITE_COUNT = 3;

/** The top of the Manage tab. */
export function OverviewSummary({ sites, reviewCount }: OverviewSummaryProps): ReactElement {
  const navigation = useNavigation();
  const allSitesLabel = sites.length > MAX_SITE_COUNT ? `All ${sites.length} sites` : 'All sites';
  return (
    <>
      <Row gap="md" align="stretch">
        <MetricCard
          label="On shift now"
          value={String(sumFigures(sites).onShift)}
          icon={Users}
          tone="success"
          onPress={() => navigation.navigate('OverviewRecords', { figure: 'onShift' })}
        />
        <MetricCard
          label="To review"
          value={String(reviewCount)}
          icon={Flag}
          tone={reviewCount > 0 ? 'warning' : 'neutral'}
          onPress={() => navigation.navigate('ReviewQueue')}
        />
      </Row>
      <Section
        title="Checklists today"
        action={
          sites.length > 1
            ? { label: allSitesLabel, onPress: () => navigation.navigate('Overview') }
            : undefined
        }
      >
        <ListGroup>
          {sortWorstFirst(sites)
            .slice(0, MAX_SITE_COUNT)
            .map(site => (
              <SiteProgressRow key={site.id} site={site} />
            ))}
        </ListGroup>
      </Section>
    </>
  );
}
