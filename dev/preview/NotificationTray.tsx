import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { PushAlert } from '../../src/adapters/types';
import { fireDueReminders, tapAlert } from '../standIns/pushService';
import type { SimulatedDevice } from '../standIns/simulatedDevice';

interface DeviceProps {
  device: SimulatedDevice;
}

const BANNER_DURATION_MS = 10_000;
const REMINDER_POLL_INTERVAL_MS = 1000;

function AlertButton({ device, alert }: DeviceProps & { alert: PushAlert }): ReactElement {
  return (
    <button
      aria-label={`Alert: ${alert.title}. ${alert.body}`}
      onClick={() => tapAlert(device, alert)}
      style={styles.alert}
    >
      <strong>{alert.title}</strong>
      <br />
      {alert.body}
    </button>
  );
}

/** Plays the operating system inside the phone's frame: fires reminders and shows each new alert. */
export function AlertBanner({ device }: DeviceProps): ReactElement | null {
  const { alerts, showsBanners } = useSyncExternalStore(device.subscribe, device.getState);
  const [expiredIds, setExpiredIds] = useState(() => alerts.map(({ id }) => id));
  const alert = alerts.findLast(({ id }) => !expiredIds.includes(id));
  const alertId = showsBanners ? alert?.id : undefined;

  useEffect(() => {
    const timer = setInterval(() => fireDueReminders(device), REMINDER_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device]);

  useEffect(() => {
    if (!alertId) {
      return;
    }
    const timer = setTimeout(
      () => setExpiredIds(device.getState().alerts.map(({ id }) => id)),
      BANNER_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [device, alertId]);

  if (!alert || !showsBanners) {
    return null;
  }
  return (
    <div style={styles.banner}>
      <AlertButton device={device} alert={alert} />
    </div>
  );
}

/** The control panel's list of what the phone's notification shade would hold. */
export function NotificationTray({ device }: DeviceProps): ReactElement {
  const { alerts, reminders, onShiftNotice } = useSyncExternalStore(
    device.subscribe,
    device.getState,
  );
  return (
    <>
      <h2>Notification tray</h2>
      {onShiftNotice && <em>{onShiftNotice.title}</em>}
      {alerts.map(alert => (
        <AlertButton key={alert.id} device={device} alert={alert} />
      ))}
      <span>Scheduled reminders: {reminders.length}</span>
    </>
  );
}

const styles = {
  banner: { position: 'fixed', top: 8, left: 8, right: 8, zIndex: 10_000 },
  alert: {
    width: '100%',
    padding: '12px 16px',
    border: 0,
    borderRadius: 16,
    background: '#2B3238',
    color: 'white',
    font: '14px/20px system-ui, sans-serif',
    textAlign: 'left',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
