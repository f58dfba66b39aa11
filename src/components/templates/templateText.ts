import { Camera } from 'react-native-feather/icons/Camera';
import { CheckSquare } from 'react-native-feather/icons/CheckSquare';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { Hash } from 'react-native-feather/icons/Hash';
import { Maximize } from 'react-native-feather/icons/Maximize';
import { Type } from 'react-native-feather/icons/Type';
import { formatLimits } from '../../domain/answerFormat';
import { ALL_WEEKDAYS, type TemplateSettings } from '../../domain/templateForm';
import type { TimeFormat } from '../../domain/timeFormat';
import type { Schemas, TemplateItem } from '../../types/api';
import { joinDetails } from '../../utils/text';
import type { IconSource } from '../ui/Icon';

export const ITEM_KIND_DISPLAY: Record<Schemas['ItemKind'], { label: string; icon: IconSource }> = {
  passfail: { label: 'Pass or fail', icon: CheckSquare },
  number: { label: 'Number', icon: Hash },
  text: { label: 'Text', icon: Type },
  photo: { label: 'Photo', icon: Camera },
  signature: { label: 'Signature', icon: Edit3 },
  scan: { label: 'Scan', icon: Maximize },
};

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

export function describeSchedule(settings: TemplateSettings, timeFormat: TimeFormat): string {
  if (settings.schedule === 'adhoc') {
    return 'Ad hoc';
  }
  const weekdays = ALL_WEEKDAYS.filter(weekday => settings.weekdays.includes(weekday));
  const days =
    weekdays.length === ALL_WEEKDAYS.length
      ? 'Every day'
      : weekdays.map(getShortWeekdayName).join(', ');
  return settings.dueTime ? `${days} by ${timeFormat.formatTimeOfDay(settings.dueTime)}` : days;
}

export function describeItem(item: TemplateItem): string {
  return joinDetails(
    ITEM_KIND_DISPLAY[item.kind].label,
    formatLimits(item) ?? item.unit,
    item.expectedCode !== null && 'must match',
    item.critical && (item.safetyCritical ? 'safety-critical' : 'critical'),
    !item.required && 'optional',
  );
}
