import './lockScreen.css';

import { Baloo2_700Bold } from '@expo-google-fonts/baloo-2/700Bold';
import { format } from 'date-fns';
import { useFonts } from 'expo-font';

import { DISPLAY_FONT } from '@/constants/typography';
import { BUTTON_LABELS, isRestButton, type LockScreenButton } from '@/lockScreen/buttons';
import type { LockScreenContent } from '@/lockScreen/content';
import { getRemainingFraction, getRemainingSeconds } from '@/session/rest';
import { formatTimer } from '@/utils/formatTimer';

import { pressLockScreenButton } from '../fakeLockScreen';
import { getColorVariables } from './getColorVariables';
import { useDeviceSettings } from './useDeviceSettings';
import { useDeviceTime } from './useDeviceTime';

/** Covers the phone frame, and draws only what the app gave to the lock-screen adapter. */
export function LockScreenView({ onOpenSession }: { onOpenSession: () => void }) {
  useFonts({ [DISPLAY_FONT]: Baloo2_700Bold });
  const {
    lockScreenContent: content,
    lockScreenAlert: alert,
    notificationPermission,
  } = useDeviceSettings();
  const now = useDeviceTime();
  const isVisible =
    content && now.getTime() < content.expiresAtMs && notificationPermission !== 'denied';

  return (
    <section className="lock-screen" aria-label="Lock screen" style={getColorVariables('dark')}>
      <header>
        <p>{format(now, 'EEEE d MMMM')}</p>
        <time>{format(now, 'H:mm')}</time>
      </header>
      {isVisible && alert?.timeMs && alert.timeMs <= now.getTime() && (
        <div className="lock-card" role="alert">
          <button className="lock-summary" onClick={onOpenSession}>
            <span>
              <b>{alert.title}</b>
              <small>{alert.body}</small>
            </span>
          </button>
          <ButtonRow buttons={alert.buttons} />
        </div>
      )}
      {isVisible && <SessionCard content={content} now={now} onOpen={onOpenSession} />}
    </section>
  );
}

interface SessionCardProps {
  content: LockScreenContent;
  now: Date;
  onOpen: () => void;
}

function SessionCard({ content, now, onOpen }: SessionCardProps) {
  const rest = content.rest && getRemainingSeconds(content.rest, now) > 0 ? content.rest : null;
  const buttons = content.buttons.filter((button) => rest || !isRestButton(button));
  const fraction = rest ? getRemainingFraction(rest, now) : content.progress;

  return (
    <div className="lock-card" role="group" aria-label="Session">
      <button className="lock-summary" onClick={onOpen}>
        <span>
          <small>{content.heading}</small>
          <strong style={{ fontFamily: DISPLAY_FONT }}>{content.title}</strong>
          <span>{content.detail}</span>
        </span>
        {rest ? (
          <span role="timer" style={{ fontFamily: DISPLAY_FONT }}>
            {formatTimer(getRemainingSeconds(rest, now))}
          </span>
        ) : (
          <small className="lock-following">{content.followingSet}</small>
        )}
      </button>
      <div className="lock-progress">
        <div style={{ width: `${fraction * 100}%` }} />
      </div>
      <ButtonRow buttons={buttons} />
    </div>
  );
}

function ButtonRow({ buttons }: { buttons: LockScreenButton[] }) {
  if (buttons.length === 0) return null;
  return (
    <div className="lock-buttons">
      {buttons.map((button) => (
        <button
          key={button.type}
          data-type={button.type}
          onClick={() => pressLockScreenButton(button)}
        >
          {BUTTON_LABELS[button.type]}
        </button>
      ))}
    </div>
  );
}
