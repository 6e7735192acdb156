import type { ColorToken } from '@/constants/colors';

export const TONES = {
  neutral: { background: 'bg-inset', foreground: 'text' },
  accent: { background: 'bg-accent-tint', foreground: 'accent' },
  warning: { background: 'bg-warning-tint', foreground: 'warning' },
  danger: { background: 'bg-danger-tint', foreground: 'onDangerTint' },
  info: { background: 'bg-info-tint', foreground: 'info' },
} as const satisfies Record<string, { background: string; foreground: ColorToken }>;

export type Tone = keyof typeof TONES;
