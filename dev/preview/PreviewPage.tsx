import { type CSSProperties, type ReactElement, useRef, useState } from 'react';
import { TEST_LOGINS, type TestLogin } from '../sampleData/logins';
import { DevicePanel } from './DevicePanel';
import { NotificationTray } from './NotificationTray';
import { createBrowserDevice } from './browserDevice';

export function PreviewPage(): ReactElement {
  const [device] = useState(createBrowserDevice);
  const [signInError, setSignInError] = useState('');
  const frameRef = useRef<HTMLIFrameElement>(null);

  function signIn({ email, password }: TestLogin): void {
    setSignInError('');
    frameRef.current?.contentWindow?.preview
      .signIn({ email, password })
      .catch(error => setSignInError(String(error)));
  }

  return (
    <main style={styles.page}>
      <iframe ref={frameRef} title="Shiftproof" src={window.location.href} style={styles.phone} />
      <aside style={styles.panel}>
        <h2>Simulated phone</h2>
        <DevicePanel device={device} />
        <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>
          Restart the app
        </button>
        <h2>Test logins</h2>
        {TEST_LOGINS.map(login => (
          <button key={login.email} onClick={() => signIn(login)} style={styles.login}>
            <strong>{login.displayName}</strong>
            <br />
            {login.description}
          </button>
        ))}
        <p role="alert">{signInError}</p>
        <NotificationTray device={device} />
      </aside>
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    justifyContent: 'center',
    gap: 32,
    padding: 24,
    overflow: 'auto',
    background: '#DDE3EA',
    font: '14px system-ui, sans-serif',
  },
  phone: {
    width: 390,
    height: 844,
    flexShrink: 0,
    border: 0,
    borderRadius: 24,
    background: 'white',
  },
  panel: { width: 320, display: 'flex', flexDirection: 'column', gap: 10 },
  login: { padding: 8, textAlign: 'left' },
} satisfies Record<string, CSSProperties>;
