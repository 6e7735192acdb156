import type { HealthPermission, HealthRecord } from '@/adapters/health';
import { useWeightUnit } from '@/api/profile';
import { useWeighInsQuery } from '@/api/weighIns';
import { ListGroup, ListRow, type IconName } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { formatMinutes, formatRelativeDate } from '@/utils/dates';
import { formatWeight } from '@/utils/weight';

import { useHealthSyncState } from './useHealthSync';

interface DataRowProps {
  permission: HealthPermission;
  icon: IconName;
  title: string;
  purpose: string;
  /** Shown while sync is on. Its `subtitle` replaces `purpose`. */
  summary: { subtitle?: string; value?: string };
}

function DataRow({ permission, icon, title, purpose, summary }: DataRowProps) {
  const { stored, permissions } = useHealthSyncState();
  const isAllowed = permissions?.includes(permission) ?? true;
  const details = isAllowed ? summary : { value: 'Not allowed' };

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={purpose}
      {...(stored.status === 'on' && details)}
    />
  );
}

/** Lists what is read and written and, while sync is on, the latest of each. */
export function HealthDataGroups() {
  const { health } = useServices();
  const { stored, failure } = useHealthSyncState();
  const { status, uploadedDays, exports } = stored;
  const unit = useWeightUnit();
  const today = useToday();
  const weighIn = useWeighInsQuery().data?.find(({ source }) => source === 'health');
  const sleepDay = uploadedDays.findLast((day) => day.sleep_minutes !== null);
  const heartRateDay = uploadedDays.findLast((day) => day.resting_heart_rate_bpm !== null);
  const noReading = { subtitle: failure ? 'Not synced yet' : 'Nothing found yet' };

  function summarizeReading(date: string, value: string) {
    return { subtitle: formatRelativeDate(date, today), value };
  }

  function summarizeExports(type: HealthRecord['type']) {
    const count = exports.filter((item) => item.isConfirmed && item.record.type === type).length;
    return { value: count > 0 ? `${count} saved` : undefined };
  }

  return (
    <>
      <ListGroup
        title="Loadstar reads"
        footnote={
          status === 'on'
            ? `Missing something? ${health.settingsHint}`
            : 'Starting with the last four weeks. Readings are stored in your Loadstar account.'
        }
      >
        <DataRow
          permission="readWeight"
          icon="scale-outline"
          title="Weight"
          purpose="Becomes a weigh-in"
          summary={
            weighIn ? summarizeReading(weighIn.date, formatWeight(weighIn.kg, unit)) : noReading
          }
        />
        <DataRow
          permission="readSleep"
          icon="moon-outline"
          title="Sleep"
          purpose="Feeds your recovery score"
          summary={
            sleepDay?.sleep_minutes
              ? summarizeReading(sleepDay.date, formatMinutes(sleepDay.sleep_minutes))
              : noReading
          }
        />
        <DataRow
          permission="readRestingHeartRate"
          icon="pulse-outline"
          title="Resting heart rate"
          purpose="Feeds your recovery score"
          summary={
            heartRateDay
              ? summarizeReading(heartRateDay.date, `${heartRateDay.resting_heart_rate_bpm} bpm`)
              : noReading
          }
        />
      </ListGroup>
      <ListGroup
        title="Loadstar writes"
        footnote="From the day you turn sync on. Edit or delete one here, and it changes there too."
      >
        <DataRow
          permission="writeWorkouts"
          icon="barbell-outline"
          title="Workouts"
          purpose="Sessions, walks and runs"
          summary={summarizeExports('workout')}
        />
        <DataRow
          permission="writeWeight"
          icon="create-outline"
          title="Weigh-ins"
          purpose="The ones you enter"
          summary={summarizeExports('weight')}
        />
      </ListGroup>
    </>
  );
}
