import Ionicons from '@expo/vector-icons/Ionicons';
import { format } from 'date-fns';
import type { ComponentProps, ReactNode } from 'react';

import { THEME_COLORS, type ColorToken } from '@/constants/colors';

import type { SimulatedWatch } from './SimulatedWatch';

type IconName = ComponentProps<typeof Ionicons>['name'];

export interface ScreenProps {
  watch: SimulatedWatch;
  nowMs: number;
}

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

export function Icon({ name, color = 'text', size = 18 }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={THEME_COLORS.dark[color]} />;
}

interface PageProps {
  nowMs: number;
  title?: string;
  action?: { label: string; icon: IconName; onClick: () => void };
  children: ReactNode;
}

/** The system's bar with the time, above content that scrolls. */
export function Page({ nowMs, title, action, children }: PageProps) {
  return (
    <>
      <header>
        {action && (
          <button aria-label={action.label} onClick={action.onClick}>
            <Icon name={action.icon} size={16} />
          </button>
        )}
        <h3>{title}</h3>
        <time>{format(nowMs, 'H:mm')}</time>
      </header>
      <div className="watch-content">{children}</div>
    </>
  );
}

interface MessageProps {
  icon: IconName;
  title: string;
  text: string;
}

export function Message({ icon, title, text }: MessageProps) {
  return (
    <div className="watch-message">
      <Icon name={icon} color="accent" size={34} />
      <h4>{title}</h4>
      <p>{text}</p>
    </div>
  );
}

export function Metrics({ watch, nowMs, startedAtMs }: ScreenProps & { startedAtMs: number }) {
  const heartRate = watch.getHeartRate();
  if (heartRate === undefined) {
    return (
      <p className="watch-metrics">
        <Icon name="heart-dislike" color="muted" size={15} /> Heart rate is off
      </p>
    );
  }
  const kcal = watch.getKcal(nowMs - startedAtMs);
  return (
    <p className="watch-metrics">
      <Icon name="heart" color="danger" size={15} /> <b>{heartRate}</b> bpm
      <Icon name="flame" color="warning" size={15} /> <b>{kcal}</b> kcal
    </p>
  );
}

export function Bar({ progress, color = 'accent' }: { progress: number; color?: ColorToken }) {
  return (
    <span className="watch-bar">
      <span style={{ width: `${progress * 100}%`, background: THEME_COLORS.dark[color] }} />
    </span>
  );
}

interface RingProps {
  progress: number;
  size: number;
  children?: ReactNode;
}

export function Ring({ progress, size, children }: RingProps) {
  const circle = { cx: 50, cy: 50, r: 45, pathLength: 1, strokeWidth: size < 60 ? 10 : 7 };
  return (
    <span className="watch-ring" style={{ width: size, height: size }}>
      <svg viewBox="0 0 100 100" aria-hidden>
        <circle {...circle} stroke="var(--track)" />
        {progress > 0 && (
          <circle {...circle} stroke="var(--accent)" strokeDasharray={`${progress} 1`} />
        )}
      </svg>
      {children}
    </span>
  );
}
