import { Badge } from '@/components/ui';

/** Marks a result that a server without the photo models made up. */
export function SampleBadge() {
  return <Badge label="Sample" icon="flask-outline" tone="warning" />;
}
