import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Briefcase } from 'react-native-feather/icons/Briefcase';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Layers } from 'react-native-feather/icons/Layers';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { isAdmin } from '../../domain/permissions';
import { useManagedSites } from '../../hooks/sites/useManagedSites';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useTemplateSummaries } from '../../hooks/templates/useTemplateSummaries';
import { formatCount } from '../../utils/text';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { OrgSheet } from './OrgSheet';

export function SetupSection(): ReactElement {
  const navigation = useNavigation();
  const { org, member, regions } = useWorkspace();
  const [isOrgSheetOpen, setIsOrgSheetOpen] = useState(false);
  const sites = useManagedSites();
  const activeCount = useTemplateSummaries()?.filter(({ template }) => template.active).length;
  return (
    <Section title="Set up">
      <ListGroup>
        <ListRow
          icon={Clipboard}
          title="Templates"
          subtitle={activeCount ? `${activeCount} active` : 'Build the checklists your team runs'}
          onPress={() => navigation.navigate('Templates')}
        />
        <ListRow
          icon={MapPin}
          title="Sites"
          subtitle={`${formatCount(sites.length, 'site')} · zones and supervisors`}
          onPress={() => navigation.navigate('Sites')}
        />
        {isAdmin(member) && (
          <ListRow
            icon={Layers}
            title="Regions"
            subtitle={
              regions.length > 0 ? formatCount(regions.length, 'region') : 'Group sites by area'
            }
            onPress={() => navigation.navigate('Regions')}
          />
        )}
        {isAdmin(member) && (
          <ListRow
            icon={Briefcase}
            title="Organisation"
            subtitle={org.name}
            onPress={() => setIsOrgSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isOrgSheetOpen && <OrgSheet org={org} onClose={() => setIsOrgSheetOpen(false)} />}
    </Section>
  );
}
