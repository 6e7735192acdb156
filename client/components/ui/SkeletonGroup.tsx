import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SkeletonGroupProps {
  /** What a screen reader announces. */
  label: string;
  className?: string;
  children: ReactNode;
}

/** Presents the skeletons inside it to a screen reader as one progress indicator. */
export function SkeletonGroup({ label, ...props }: SkeletonGroupProps) {
  return <View accessible role="progressbar" aria-busy aria-label={label} {...props} />;
}
