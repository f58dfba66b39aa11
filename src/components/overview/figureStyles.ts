import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Check } from 'react-native-feather/icons/Check';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Clock } from 'react-native-feather/icons/Clock';
import { Tool } from 'react-native-feather/icons/Tool';
import { UserX } from 'react-native-feather/icons/UserX';
import { Users } from 'react-native-feather/icons/Users';
import { X } from 'react-native-feather/icons/X';
import type { Figure } from '../../domain/overview';
import type { Tone } from '../../styles/colors';
import type { IconSource } from '../ui/Icon';

interface FigureStyle {
  label: string;
  /** Heads the list of the figure's records. */
  title: string;
  emptyMessage: string;
  icon: IconSource;
  tone: Tone;
}

export const FIGURE_STYLES: Record<Figure, FigureStyle> = {
  onShift: {
    label: 'On shift',
    title: 'On shift now',
    emptyMessage: 'Nobody is clocked in at the moment.',
    icon: Users,
    tone: 'success',
  },
  late: {
    label: 'Late',
    title: 'Late today',
    emptyMessage: 'Nobody is more than 5 minutes late today.',
    icon: Clock,
    tone: 'warning',
  },
  absent: {
    label: 'Absent',
    title: 'Absent today',
    emptyMessage: 'Nobody has missed a planned shift today.',
    icon: UserX,
    tone: 'danger',
  },
  done: {
    label: 'Done',
    title: 'Done today',
    emptyMessage: 'No daily checklist has been completed yet today.',
    icon: Check,
    tone: 'success',
  },
  due: {
    label: 'Due',
    title: 'Still due today',
    emptyMessage: 'No more checklists fall due today.',
    icon: Clipboard,
    tone: 'primary',
  },
  overdue: {
    label: 'Overdue',
    title: 'Overdue checklists',
    emptyMessage: 'No checklist is past its due time.',
    icon: Clock,
    tone: 'danger',
  },
  missed: {
    label: 'Missed yesterday',
    title: 'Missed yesterday',
    emptyMessage: 'No checklist was missed yesterday.',
    icon: X,
    tone: 'danger',
  },
  correctiveTasks: {
    label: 'Corrective tasks',
    title: 'Open corrective tasks',
    emptyMessage: 'No failed check is waiting for a fix.',
    icon: Tool,
    tone: 'warning',
  },
  incidents: {
    label: 'Open incidents',
    title: 'Open incidents',
    emptyMessage: 'No incident is waiting to be resolved.',
    icon: AlertTriangle,
    tone: 'danger',
  },
};
