import type { IconName } from '@/components/ui';

import { ChoiceRow } from './ChoiceRow';

const OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
] as const;

interface OnOffRowProps {
  title: string;
  icon: IconName;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function OnOffRow({ isEnabled, onChange, ...props }: OnOffRowProps) {
  return (
    <ChoiceRow
      {...props}
      options={OPTIONS}
      value={isEnabled ? 'on' : 'off'}
      onChange={(value) => onChange(value === 'on')}
    />
  );
}
