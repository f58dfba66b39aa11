import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Archive } from 'react-native-feather/icons/Archive';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { ArchiveSiteButton } from '../../components/sites/ArchiveSiteButton';
import { RegionField } from '../../components/sites/RegionField';
import { SiteRoutineFields } from '../../components/sites/SiteRoutineFields';
import { SiteZoneFields } from '../../components/sites/SiteZoneFields';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { DiscardChangesSheet } from '../../components/ui/DiscardChangesSheet';
import { FormTextField } from '../../components/ui/FormTextField';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { Skeleton } from '../../components/ui/Skeleton';
import { MAX_NAME_LENGTH } from '../../config/limits';
import type { OrgDirectory } from '../../database/queries/organisation';
import type { Site } from '../../database/schema/organisation';
import { canManageSites, isAdmin } from '../../domain/permissions';
import { useSiteEditor } from '../../hooks/sites/useSiteEditor';
import { useOrgDirectories } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import type { ScreenProps } from '../../types/navigation';

interface SiteFormProps {
  title: string;
  directory: OrgDirectory;
  site: Site | undefined;
}

function SiteForm({ title, directory, site }: SiteFormProps): ReactElement {
  const { siteId, control, guard, save } = useSiteEditor(directory, site);
  const archiveButton = site && isAdmin(directory.member) && (
    <ArchiveSiteButton directory={directory} site={site} />
  );
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label="Save site" loading={save.isRunning} onPress={save.run} />}
    >
      {site?.archived && (
        <>
          <Banner
            tone="neutral"
            icon={Archive}
            title="This site is archived."
            message="Nobody can work here until you restore it."
          />
          {archiveButton}
        </>
      )}
      <FormTextField
        control={control}
        name="name"
        label="Site name"
        placeholder="For example, High Street"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <Controller
        control={control}
        name="regionId"
        render={({ field }) => (
          <RegionField directory={directory} value={field.value} onChange={field.onChange} />
        )}
      />
      <Section title="Clock-in zone">
        <SiteZoneFields control={control} />
      </Section>
      <Section title="Day to day">
        <SiteRoutineFields control={control} orgId={directory.org.id} siteId={siteId} />
      </Section>
      {site && !site.archived && archiveButton}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

export function SiteEditorScreen({ route }: ScreenProps<'SiteEditor'>): ReactElement {
  const { orgId, siteId } = route.params;
  const directory = useOrgDirectories().find(({ org }) => org.id === orgId);
  const isOrgLoaded = useIsStreamLoaded(orgId);
  const site = directory?.sites.find(({ id }) => id === siteId);
  const title = siteId ? 'Edit site' : 'New site';

  if (!directory && !isOrgLoaded) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <Skeleton rowCount={5} />
      </Screen>
    );
  }
  if (!directory || (siteId && !site)) {
    return <UnavailableScreen title={title} />;
  }
  const isAllowed = site ? canManageSites(directory.member, [site.id]) : isAdmin(directory.member);
  return isAllowed ? (
    <SiteForm title={title} directory={directory} site={site} />
  ) : (
    <UnavailableScreen title={title} />
  );
}
