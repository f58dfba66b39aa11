import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { v4 as uuidV4 } from 'uuid';
import { createPackSchema, type PackValues } from '../../domain/packForm';
import { createRecentPeriod } from '../../domain/period';
import { getSiteDate } from '../../domain/siteTime';
import { exportsApi } from '../../store/api/exportsApi';
import { useNow } from '../app/useNow';
import { type OnlineSubmit, useOnlineSubmit } from '../app/useOnlineSubmit';
import { useToast } from '../app/useToast';
import { useWorkspace } from '../sites/useWorkspace';

const DEFAULT_DAY_COUNT = 30;

export interface PackForm extends OnlineSubmit {
  form: UseFormReturn<PackValues>;
  /** The current date at the chosen site. */
  today: string;
}

export function usePackForm(onCreated: () => void): PackForm {
  const { org, site: activeSite, sites } = useWorkspace();
  const now = useNow();
  const { showSuccess } = useToast();
  const [createPack] = exportsApi.useCreatePackMutation();
  const [lastAttempt, setLastAttempt] = useState<{ id: string; key: string } | null>(null);

  function getToday(siteId: string): string {
    const site = sites.find(({ id }) => id === siteId) ?? activeSite;
    return getSiteDate(now, site.timezone, site.dayStart);
  }

  const form = useForm<PackValues>({
    resolver: zodResolver(createPackSchema(getToday)),
    defaultValues: {
      siteId: activeSite.id,
      ...createRecentPeriod(getToday(activeSite.id), DEFAULT_DAY_COUNT),
    },
  });
  const siteId = useWatch({ control: form.control, name: 'siteId' });

  const submission = useOnlineSubmit(form, async values => {
    // A lost response may have queued the pack, so the same values keep their id. Others must not.
    const key = JSON.stringify(values);
    const id = lastAttempt?.key === key ? lastAttempt.id : uuidV4();
    setLastAttempt({ id, key });
    await createPack({ id, orgId: org.id, ...values }).unwrap();
    showSuccess('Your pack is on the way');
    onCreated();
  });

  return { ...submission, form, today: getToday(siteId) };
}
