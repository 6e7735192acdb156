import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { BodyRegion, LifeModeKind, SessionResponse } from '@/api/generated';
import { zBodyRegion, zLifeModeKind } from '@/api/generated/zod.gen';
import { useProfileQuery } from '@/api/profile';
import { LIFE_MODES } from '@/components/lifeMode/lifeModes';
import { useScheduledSessions } from '@/components/plan/useScheduledSessions';
import { BODY_REGION_LABELS } from '@/constants/labels';
import { useToday } from '@/hooks/useToday';

import {
  listDateChoices,
  listEnergyChoices,
  listEquipmentChoices,
  listTimeChoices,
  type AdjustChoice,
} from './adjustChoices';
import { ReasonRow, type ReasonChoice } from './ReasonRow';

interface AdjustOptionsProps {
  session: SessionResponse;
  onSelectAdjustment: (adjustment: AdjustChoice) => void;
  onSelectBodyRegion: (bodyRegion: BodyRegion) => void;
  onSelectLifeMode: (mode: LifeModeKind) => void;
}

/** Every reason with its concrete choices, so that one tap reaches a proposal. */
export function AdjustOptions({
  session,
  onSelectAdjustment,
  onSelectBodyRegion,
  onSelectLifeMode,
}: AdjustOptionsProps) {
  const today = useToday();
  const catalogue = useCatalogue();
  const equipment = useProfileQuery().data?.equipment ?? [];
  const sessions = useScheduledSessions(today);

  function createChoices(adjustments: AdjustChoice[]): ReasonChoice[] {
    return adjustments.map((adjustment) => ({
      label: adjustment.label,
      onPress: () => onSelectAdjustment(adjustment),
    }));
  }

  return (
    <View className="gap-3 pb-1">
      <ReasonRow
        icon="timer-outline"
        title="Less time"
        choices={createChoices(listTimeChoices(session))}
      />
      <ReasonRow
        icon="barbell-outline"
        title="Missing equipment"
        choices={createChoices(listEquipmentChoices(session, catalogue, equipment))}
      />
      <ReasonRow
        icon="bandage-outline"
        title="Something hurts"
        choices={Object.entries(BODY_REGION_LABELS).map(([bodyRegion, label]) => ({
          label,
          onPress: () => onSelectBodyRegion(zBodyRegion.parse(bodyRegion)),
        }))}
      />
      <ReasonRow
        icon="battery-half-outline"
        title="Low energy"
        choices={createChoices(listEnergyChoices(session))}
      />
      <ReasonRow
        icon="calendar-outline"
        title="Another day"
        choices={createChoices(listDateChoices(session, sessions, today))}
      />
      <ReasonRow
        icon="airplane-outline"
        title="Travelling, ill or busy"
        choices={zLifeModeKind.options.map((mode) => ({
          label: LIFE_MODES[mode].label,
          onPress: () => onSelectLifeMode(mode),
        }))}
      />
    </View>
  );
}
