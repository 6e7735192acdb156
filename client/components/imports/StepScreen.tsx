import type { ReactNode } from 'react';

import { Banner, Screen, ScreenHeader } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';

interface StepScreenProps {
  title: string;
  subtitle?: string;
  /** Shown above the footer. */
  error?: string;
  footer?: ReactNode;
  scroll?: boolean;
  onBack: () => void;
  children: ReactNode;
}

/** The steps share one route, so Android's back button needs a handler. */
export function StepScreen({ title, subtitle, error, footer, onBack, ...props }: StepScreenProps) {
  useBackHandler(true, onBack);

  return (
    <Screen
      {...props}
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          navigation={{ type: 'back', onPress: onBack }}
        />
      }
      footer={
        footer && (
          <>
            {error ? <Banner tone="danger" message={error} /> : null}
            {footer}
          </>
        )
      }
    />
  );
}
