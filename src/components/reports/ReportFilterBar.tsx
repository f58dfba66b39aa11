import { type ReactElement, useState } from 'react';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { countPeriodDays, type Period } from '../../domain/period';
import { useSiteDate } from '../../hooks/checklists/useSiteDate';
import type { ReportFilter } from '../../hooks/reports/useReportFilter';
import { useRecordSiteOptions } from '../../hooks/sites/useRecordSiteOptions';
import { toggleValue } from '../../utils/arrays';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { OptionList } from '../ui/OptionList';
import { Sheet } from '../ui/Sheet';
import { PeriodForm } from './PeriodForm';
import { formatShortDate } from './chartText';

interface ReportFilterBarProps {
  filter: ReportFilter;
}

const ALL_SITES = { value: null, label: 'All sites' };
const ALL_TEMPLATES = { value: null, label: 'All checklists' };

function describePeriod(period: Period, today: string): string {
  const dayCount = countPeriodDays(period);
  if (dayCount === 1) {
    return formatShortDate(period.toDate);
  }
  return period.toDate === today
    ? `Last ${dayCount} days`
    : `${formatShortDate(period.fromDate)} – ${formatShortDate(period.toDate)}`;
}

export function ReportFilterBar({ filter }: ReportFilterBarProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'period' | 'sites' | 'template' | null>(null);
  const today = useSiteDate();
  const { siteIds, templateId, fromDate, toDate } = filter.request;
  const siteOptions = useRecordSiteOptions();
  const templateOptions = (filter.templates ?? []).map(({ template }) => ({
    value: template.id,
    label: template.name,
    description: template.active ? undefined : 'Inactive',
  }));
  const firstSite = siteOptions.find(({ value }) => value === siteIds[0]) ?? ALL_SITES;
  const template = templateOptions.find(({ value }) => value === templateId) ?? ALL_TEMPLATES;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <Row gap="xs" wrap>
        <Chip
          fill
          icon={Calendar}
          label={describePeriod({ fromDate, toDate }, today)}
          onPress={() => setOpenSheet('period')}
        />
        {siteOptions.length > 1 && (
          <Chip
            fill
            icon={MapPin}
            label={siteIds.length > 1 ? `${siteIds.length} sites` : firstSite.label}
            selected={siteIds.length > 0}
            onPress={() => setOpenSheet('sites')}
          />
        )}
        <Chip
          fill
          icon={Clipboard}
          label={template.label}
          selected={templateId !== null}
          onPress={() => setOpenSheet('template')}
        />
      </Row>
      <Sheet visible={openSheet === 'period'} title="Period" onClose={closeSheet}>
        <PeriodForm
          initialPeriod={{ fromDate, toDate }}
          today={today}
          onSubmit={period => {
            closeSheet();
            filter.setPeriod(period);
          }}
        />
      </Sheet>
      <Sheet visible={openSheet === 'sites'} title="Sites" onClose={closeSheet}>
        <OptionList<string | null>
          role="checkbox"
          options={[ALL_SITES, ...siteOptions]}
          selectedValues={siteIds.length > 0 ? siteIds : [null]}
          onSelect={siteId => filter.setSiteIds(siteId ? toggleValue(siteIds, siteId) : [])}
        />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
      <Sheet visible={openSheet === 'template'} title="Checklist" onClose={closeSheet}>
        <OptionList<string | null>
          role="radio"
          options={[ALL_TEMPLATES, ...templateOptions]}
          selectedValues={[templateId]}
          onSelect={selectedId => {
            closeSheet();
            filter.setTemplateId(selectedId);
          }}
        />
      </Sheet>
    </>
  );
}
