import { useState } from 'react';
import {
  getMonthPeriod,
  getPeriodError,
  getWeekPeriod,
  type PayPeriod,
  type PayPeriodKind,
} from '../../domain/payPeriod';
import { getSiteDate } from '../../domain/siteTime';
import { useNow } from '../app/useNow';
import { useWorkspace } from '../sites/useWorkspace';

export interface PayPeriodSelection {
  kind: PayPeriodKind;
  period: PayPeriod;
  /** Why a custom period cannot be shown. */
  error: string | undefined;
  hasNext: boolean;
  setKind: (kind: PayPeriodKind) => void;
  setPeriod: (period: PayPeriod) => void;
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

  const error = getPeriodError(period);
  return { kind, period, error, hasNext: period.toDate < today, setKind: changeKind, setPeriod };
}
