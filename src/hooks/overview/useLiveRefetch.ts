import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../utils/durations';
import { useUserServices } from '../app/useUserServices';
import { useWorkspace } from '../sites/useWorkspace';

// A large organisation emits events continuously, so they share one request per interval.
const EVENT_DELAY_MS = 3000;
// People become late and checklists overdue without any event.
const POLL_INTERVAL_MS = MINUTE_MS;

/** Calls `refetch` when the screen gains focus and, while it has focus, when data may be stale. */
export function useLiveRefetch(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const orgId = useWorkspace().org.id;
  const { events } = useUserServices().syncEngine;
  const refetchInForeground = useEffectEvent(() => {
    if (AppState.currentState !== 'background') {
      refetch();
    }
  });

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let delayTimer: ReturnType<typeof setTimeout> | undefined;
    function scheduleRefetch(): void {
      delayTimer ??= setTimeout(() => {
        delayTimer = undefined;
        refetchInForeground();
      }, EVENT_DELAY_MS);
    }

    refetchInForeground();
    const pollTimer = setInterval(scheduleRefetch, POLL_INTERVAL_MS);
    const unsubscribeFromCycles = events.cycleEnded.subscribe(scheduleRefetch);
    const unsubscribeFromEvents = events.realtimeEvent.subscribe(event => {
      if (event.orgId === orgId) {
        scheduleRefetch();
      }
    });
    return () => {
      clearTimeout(delayTimer);
      clearInterval(pollTimer);
      unsubscribeFromCycles();
      unsubscribeFromEvents();
    };
  }, [isFocused, events, orgId]);
}
