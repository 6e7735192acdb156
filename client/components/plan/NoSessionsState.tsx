import { EmptyState } from '@/components/ui';

interface NoSessionsStateProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Shown when every session of the cached plan has been performed. */
export function NoSessionsState({ isRefreshing, onRefresh }: NoSessionsStateProps) {
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Ready for more"
      message="You’ve done every session saved on this phone. Connect to get more."
      action={{ label: 'Get my sessions', loading: isRefreshing, onPress: onRefresh }}
    />
  );
}
