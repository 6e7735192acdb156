import { usePermission } from '@/hooks/usePermission';

/** Each mode is also the method of the meals that it logs. */
export const ENTRY_MODES = [
  { mode: 'photo', label: 'Photo', needsCamera: true },
  { mode: 'barcode', label: 'Barcode', needsCamera: true },
  { mode: 'voice', label: 'Voice', needsCamera: false },
  { mode: 'text', label: 'Text', needsCamera: false },
] as const;

export type EntryMode = (typeof ENTRY_MODES)[number]['mode'];

// The modes share one row.
export const MAX_MODE_FONT_SCALE = 1.3;

/** Returns the modes to offer. A denied microphone hides voice. */
export function useEntryModes() {
  const isMicrophoneDenied = usePermission('speechRecognition').state === 'denied';
  return ENTRY_MODES.filter(({ mode }) => mode !== 'voice' || !isMicrophoneDenied);
}
