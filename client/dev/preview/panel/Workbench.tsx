import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useColorScheme } from 'react-native';

import { SESSION_ROUTE } from '@/adapters/lockScreen';

import { createDevApi } from '../../devApi';
import { updateDeviceSettings } from '../deviceSettings';
import { WatchSection } from '../watch/WatchSection';
import { CameraSection } from './CameraSection';
import { ClockSection } from './ClockSection';
import { CodeSection } from './CodeSection';
import { getColorVariables } from './getColorVariables';
import { HealthSection } from './HealthSection';
import { LockScreenSection } from './LockScreenSection';
import { LockScreenView } from './LockScreenView';
import { LoginsSection } from './LoginsSection';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';
import { StoreSection } from './StoreSection';
import { useDeviceSettings } from './useDeviceSettings';

const SCREEN_SIZES = ['360 × 640', '390 × 844', '430 × 932'];

const queryClient = new QueryClient();

/**
 * The phone frame and the device panel. The app runs in an iframe, so that its window size and
 * its modals are the phone's. The two documents share the device settings through localStorage.
 */
export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState('390 × 844');
  const [isLocked, setIsLocked] = useState(false);
  const { apiBaseUrl, isOffline } = useDeviceSettings();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const devApi = createDevApi(apiBaseUrl);
  const [width, height] = screenSize.split(' × ');

  function loadFrame(url: string) {
    frameRef.current?.contentWindow?.location.replace(url);
  }

  function restartApp(search = '') {
    loadFrame(`/${search}`);
  }

  function openSession() {
    setIsLocked(false);
    loadFrame(SESSION_ROUTE);
  }

  return (
    <QueryClientProvider client={queryClient}>
      <main className="workbench" style={{ ...getColorVariables(colorScheme), colorScheme }}>
        <div className="phone">
          <iframe
            ref={frameRef}
            title="Loadstar"
            src={location.href}
            width={width}
            height={height}
            inert={isLocked}
          />
          {isLocked && <LockScreenView onOpenSession={openSession} />}
        </div>
        <aside className="panel" aria-label="Device panel">
          <section>
            <h2>Device</h2>
            <label className="row">
              <input
                type="checkbox"
                checked={isOffline}
                onChange={(event) => updateDeviceSettings({ isOffline: event.target.checked })}
              />
              Offline
            </label>
            <div className="row">
              <select
                aria-label="Screen size"
                value={screenSize}
                onChange={(event) => setScreenSize(event.target.value)}
              >
                {SCREEN_SIZES.map((size) => (
                  <option key={size}>{size}</option>
                ))}
              </select>
              <button onClick={() => restartApp()}>Restart app</button>
            </div>
          </section>
          <LockScreenSection
            isLocked={isLocked}
            onLockChange={setIsLocked}
            onKillApp={() => loadFrame('about:blank')}
          />
          <LoginsSection
            devApi={devApi}
            onSelect={(email) => restartApp(`?${new URLSearchParams({ login: email })}`)}
          />
          <CodeSection devApi={devApi} />
          <WatchSection />
          <ClockSection devApi={devApi} onChange={restartApp} />
          <PermissionsSection onChange={restartApp} />
          <CameraSection />
          <HealthSection onChange={restartApp} />
          <StoreSection />
          <NotificationsSection />
        </aside>
      </main>
    </QueryClientProvider>
  );
}
