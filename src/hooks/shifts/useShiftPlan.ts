import { useMemo, useState } from 'react';
import { listTeams } from '../../database/queries/organisation';
import type { Shift } from '../../database/schema/attendance';
import type { Team } from '../../database/schema/organisation';
import { canAccessSite } from '../../domain/permissions';
import { DAYS_PER_WEEK, findOverlap, getWeekStart, listWeekDates } from '../../domain/shiftPlan';
import { addDaysToDate, getSiteDate } from '../../domain/siteTime';
import { copyLastWeek } from '../../services/shifts';
import { groupBy } from '../../utils/arrays';
import { formatCount } from '../../utils/text';
import { type Action, useAction } from '../app/useAction';
import { useLiveQuery } from '../app/useLiveQuery';
import { useNow } from '../app/useNow';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useMembers } from '../sites/useMembers';
import { useWorkspace } from '../sites/useWorkspace';
import { useActiveSiteShifts } from './useActiveSiteShifts';
import { useShiftsAround } from './useShiftsAround';

export interface ShiftPlanDay {
  date: string;
  shifts: (Shift & { overlaps: boolean })[];
}

export interface ShiftPlan {
  today: string;
  weekStart: string;
  canShowEarlierWeek: boolean;
  moveWeek: (weekCount: number) => void;
  /** Undefined while loading. */
  days: ShiftPlanDay[] | undefined;
  teams: Team[];
  team: Team | undefined;
  selectTeam: (teamId: string | null) => void;
  /** False when the week before has no shifts. */
  canCopyWeek: boolean;
  copyWeek: Action<[]>;
}

// Earlier weeks are not wholly inside the 30 days that a phone keeps.
const MAX_PAST_WEEK_COUNT = 3;

export function useShiftPlan(): ShiftPlan {
  const { org, site } = useWorkspace();
  const { members } = useMembers();
  const context = useWriteContext(org.id);
  const { showSuccess, showError } = useToast();
  const [weekOffset, setWeekOffset] = useState(0);
  const [teamId, selectTeam] = useState<string | null>(null);
  const today = getSiteDate(useNow(), site.timezone);
  const weekStart = addDaysToDate(getWeekStart(today), weekOffset * DAYS_PER_WEEK);
  const allShifts = useShiftsAround(weekStart, DAYS_PER_WEEK);
  const lastWeekShifts = useActiveSiteShifts(
    addDaysToDate(weekStart, -DAYS_PER_WEEK),
    DAYS_PER_WEEK,
  );
  const canShowEarlierWeek = weekOffset > -MAX_PAST_WEEK_COUNT;
  const teams = useLiveQuery(listTeams, org.id);
  const team = teams?.find(({ id }) => id === teamId);

  const days = useMemo(() => {
    if (!allShifts) {
      return undefined;
    }
    const shownShifts = allShifts
      .filter(shift => shift.siteId === site.id)
      .filter(shift => !team || team.memberIds.includes(shift.userId ?? ''))
      .map(shift => ({ ...shift, overlaps: findOverlap(shift, allShifts) !== undefined }));
    const shiftsByDate = groupBy(shownShifts, shift =>
      getSiteDate(new Date(shift.scheduledStart), site.timezone),
    );
    return listWeekDates(weekStart).map(date => ({ date, shifts: shiftsByDate.get(date) ?? [] }));
  }, [allShifts, site, team, weekStart]);

  const copyWeek = useAction(async () => {
    const siteUserIds = members
      .filter(member => member.active && canAccessSite(member, site.id))
      .map(member => member.userId);
    const copyCount = await copyLastWeek(context, site, weekStart, siteUserIds);
    if (copyCount > 0) {
      showSuccess(`${formatCount(copyCount, 'shift')} copied`);
    } else {
      showError('The week before has no shifts that are missing from this one.');
    }
  });

  return {
    today,
    weekStart,
    canShowEarlierWeek,
    moveWeek: weekCount => setWeekOffset(weekOffset + weekCount),
    days,
    teams: teams ?? [],
    team,
    selectTeam,
    canCopyWeek: canShowEarlierWeek && lastWeekShifts.length > 0,
    copyWeek,
  };
}
