import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Clock } from 'react-native-feather/icons/Clock';
import { FileText } from 'react-native-feather/icons/FileText';
import { Home } from 'react-native-feather/icons/Home';
import { Image } from 'react-native-feather/icons/Image';
import { Map } from 'react-native-feather/icons/Map';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { MessageSquare } from 'react-native-feather/icons/MessageSquare';
import { Repeat } from 'react-native-feather/icons/Repeat';
import { Users } from 'react-native-feather/icons/Users';
import type { QueueGroup } from '../../services/sync/queue';
import type { PushEntry } from '../../types/api';
import { describeErrorCode } from '../../utils/errorMessages';
import { isTransportErrorCode } from '../../utils/errors';
import { formatCount } from '../../utils/text';
import type { IconSource } from '../ui/Icon';

export const COLLECTION_ICONS: Record<PushEntry['collection'], IconSource> = {
  orgs: Home,
  regions: Map,
  sites: MapPin,
  teams: Users,
  templates: FileText,
  templateVersions: FileText,
  shifts: Calendar,
  timeEntries: Clock,
  timeReviews: Clock,
  runs: Clipboard,
  responses: Clipboard,
  tasks: CheckCircle,
  comments: MessageSquare,
  incidents: AlertTriangle,
  handovers: Repeat,
  acknowledgements: Repeat,
  media: Image,
};

export function formatGroupSize({ entryIds, mediaIds }: QueueGroup): string {
  return mediaIds.length > 0
    ? formatCount(mediaIds.length, 'image')
    : formatCount(entryIds.length, 'change');
}

export function describeFailure(failureCode: string): string {
  return isTransportErrorCode(failureCode)
    ? 'The server did not answer. This is sent again by itself when it does.'
    : describeErrorCode(failureCode);
}

export function describeDiscard(group: QueueGroup): string {
  const consequence =
    group.mediaIds.length > 0
      ? 'will be deleted from this phone. The rest of the record stays on the server'
      : 'will be removed from this phone and never sent, along with any unsent work that cannot exist without it';
  return `${formatGroupSize(group)} in “${group.label}” ${consequence}. This cannot be undone.`;
}
