import type { CoachPersona } from '@/api/generated';
import type { IconName } from '@/components/ui';

interface Persona {
  value: CoachPersona;
  label: string;
  icon: IconName;
  /** The same news in each voice. */
  sample: string;
}

export const PERSONAS: Persona[] = [
  {
    value: 'warm',
    label: 'Warm',
    icon: 'heart-outline',
    sample: '“Lovely work. That’s your best squat yet, and you earned it.”',
  },
  {
    value: 'clinical',
    label: 'Clinical',
    icon: 'analytics-outline',
    sample: '“Squat record logged. The next target is adjusted.”',
  },
  {
    value: 'loud',
    label: 'Loud',
    icon: 'megaphone-outline',
    sample: '“New squat record! That’s how it’s done. Let’s go!”',
  },
];
