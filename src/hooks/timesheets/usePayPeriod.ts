import { useState } from 'react';
import { MAX_PAY_PERIOD_DAY_COUNT } from '../../config/limits';
import { getMonthPeriod, getWeekPeriod, type PayPeriodKind } from '../../domain/payPeriod';
import { findPeriodError, type Period } from '../../domain/period';
import { getSiteDate } from '../../domain/siteTime';
import { useNow } from '../app/useNow';
import { useWorkspace } from '../sites/useWorkspace';

export interface PayPeriodSelection {
  kind: PayPeriodKind;
  period: Period;
  /** Why a custom period cannot be shown. */
  error: string | undefined;
  hasNext: boolean;
  setKind: (kind: PayPeriodKind) => void;
  setPeriod: (period: Period) => void;
}

/** Starts on the current week at the active site. */
export function usePayPeriod(): PayPeriodSelection {
  const today = getSiteDate(useNow(), useWorkspace().site.timezone);
  const [kind, setKind] = useState<PayPeriodKind>('week');
  const [period, setPeriod] = useState(() => getWeekPeriod(today));

  function changeKind(newKind: PayPeriodKind): void {
    setKind(newKind);
    const lastDate = period.toDate < today ? period.toDate : today;
    if (newKind !== 'custom') {
      setPeriod(newKind === 'week' ? getWeekPeriod(lastDate) : getMonthPeriod(lastDate));
    }
  }

  const error = findPeriodError(period, MAX_PAY_PERIOD_DAY_COUNT);
  return { kind, period, error, hasNext: period.toDate < today, setKind: changeKind, setPeriod };
}
