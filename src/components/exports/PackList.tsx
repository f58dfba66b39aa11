import { type ReactElement, useState } from 'react';
import { FileText } from 'react-native-feather/icons/FileText';
import { PACK_LIFETIME_HOURS } from '../../domain/packForm';
import { usePacks } from '../../hooks/exports/usePacks';
import { useShareDownload } from '../../hooks/exports/useShareDownload';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { InspectionPack } from '../../store/api/exportsApi';
import { EmptyState } from '../ui/EmptyState';
import { OnlineContent } from '../ui/OnlineContent';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { PackCard } from './PackCard';

export function PackList(): ReactElement {
  const { org } = useWorkspace();
  const query = usePacks();
  const { share, isSharing, progress } = useShareDownload();
  const [sharedPackId, setSharedPackId] = useState<string | null>(null);

  function sharePack(pack: InspectionPack, siteName: string): void {
    setSharedPackId(pack.id);
    void share({
      url: `/inspection-packs/${pack.id}/pdf`,
      params: { orgId: org.id },
      fileName: `Inspection ${pack.fromDate} to ${pack.toDate} ${siteName}.pdf`,
      mimeType: 'application/pdf',
    });
  }

  return (
    <OnlineContent query={query}>
      {packs =>
        packs.length === 0 ? (
          <EmptyState
            icon={FileText}
            title="Be ready for an inspector"
            message="A pack is one PDF of a site’s checklists, with who did what and when, the photos, and how each failure was fixed."
          />
        ) : (
          <Section title="Recent packs">
            {packs.map(pack => (
              <PackCard
                key={pack.id}
                pack={pack}
                downloadProgress={isSharing && pack.id === sharedPackId ? progress : null}
                isShareDisabled={isSharing}
                onShare={siteName => sharePack(pack, siteName)}
              />
            ))}
            <Typography variant="detail" color="textMuted" align="center">
              Packs keep building when you leave, and are deleted after {PACK_LIFETIME_HOURS} hours.
            </Typography>
          </Section>
        )
      }
    </OnlineContent>
  );
}
