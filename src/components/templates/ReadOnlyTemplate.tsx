import type { ReactElement } from 'react';
import { Lock } from 'react-native-feather/icons/Lock';
import type { Template } from '../../database/schema/templates';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { TemplateItem } from '../../types/api';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DuplicateTemplateButton } from './DuplicateTemplateButton';
import { TemplateItemList } from './TemplateItemList';
import { describeSchedule } from './templateText';

interface ReadOnlyTemplateProps {
  template: Template;
  items: TemplateItem[];
}

export function ReadOnlyTemplate({ template, items }: ReadOnlyTemplateProps): ReactElement {
  const timeFormat = useTimeFormat();
  return (
    <Screen
      header={
        <ScreenHeader
          title={template.name}
          trailing={<DuplicateTemplateButton template={template} />}
        />
      }
      scrollable={false}
    >
      <TemplateItemList
        items={items}
        header={
          <Banner
            icon={Lock}
            title={`${describeSchedule(template, timeFormat)}.`}
            message="Other sites use this checklist too, so ask your admin to change it."
          />
        }
      />
    </Screen>
  );
}
