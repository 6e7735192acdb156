import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import { View } from 'react-native';

import type { ProfileResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { AccountCard } from '@/components/account/AccountCard';
import { AccountGroup } from '@/components/account/AccountGroup';
import { DataGroup } from '@/components/account/DataGroup';
import { formatLifeModeTitle, getUnfinishedLifeMode } from '@/components/lifeMode/lifeModes';
import { describeDiet } from '@/components/profile/DietFields';
import { describeEquipment } from '@/components/profile/equipmentPresets';
import { LegalLinks } from '@/components/subscription/LegalLinks';
import { ListGroup, ListRow, Logo, Screen, ScreenHeader } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/hooks/useToday';
import { formatWeekdays } from '@/utils/formatWeekdays';
import { goBack } from '@/utils/goBack';

import { ChoiceRow } from './ChoiceRow';
import { Glp1Group } from './Glp1Group';
import { NotificationsGroup } from './NotificationsGroup';
import { RunsRow } from './RunsRow';
import { UnitsGroup } from './UnitsGroup';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ profile }: { profile: ProfileResponse }) {
  const router = useRouter();
  const { preference, setPreference } = useTheme();
  const today = useToday();
  const lifeMode = getUnfinishedLifeMode(usePlanQuery().data, today);

  return (
    <Screen
      header={<ScreenHeader title="Settings" navigation={{ type: 'back', onPress: goBack }} />}
    >
      <AccountCard />
      <ListGroup title="Training">
        <ListRow
          icon="calendar-outline"
          title="Schedule"
          subtitle={`${formatWeekdays(profile.weekdays)} · ${profile.session_minutes} min`}
          onPress={() => router.push('/settings/schedule')}
        />
        <ListRow
          icon="barbell-outline"
          title="Equipment"
          subtitle={describeEquipment(profile.equipment)}
          onPress={() => router.push('/settings/equipment')}
        />
        <ListRow
          icon="airplane-outline"
          title="Life mode"
          subtitle={lifeMode ? formatLifeModeTitle(lifeMode, today) : 'Travelling, ill or busy'}
          onPress={() => router.push('/life-mode')}
        />
        <ListRow
          icon="bookmark-outline"
          title="Memory"
          subtitle="Injuries, limits and dislikes"
          onPress={() => router.push('/memory')}
        />
        <RunsRow profile={profile} />
      </ListGroup>
      <ListGroup title="Food">
        <ListRow
          icon="restaurant-outline"
          title="Diet and allergies"
          subtitle={describeDiet(profile.diet_type, profile.allergies)}
          onPress={() => router.push('/settings/diet')}
        />
        <ListRow
          icon="body-outline"
          title="Body and protein"
          subtitle="What your food targets come from"
          onPress={() => router.push('/settings/body')}
        />
      </ListGroup>
      <Glp1Group profile={profile} />
      <UnitsGroup profile={profile} />
      <NotificationsGroup />
      <ListGroup title="Appearance">
        <ChoiceRow
          title="Theme"
          icon="contrast-outline"
          options={THEME_OPTIONS}
          value={preference}
          onChange={setPreference}
        />
      </ListGroup>
      <DataGroup />
      <ListGroup
        title="About"
        footnote="If the app crashes, it may send a technical report. A report never holds your personal data."
      >
        <ListRow
          icon="information-circle-outline"
          title="Version"
          value={Constants.expoConfig?.version}
        />
        <ListRow
          icon="document-text-outline"
          title="Licences and credits"
          onPress={() => router.push('/settings/licences')}
        />
      </ListGroup>
      <AccountGroup />
      <LegalLinks />
      <View className="items-center py-3">
        <Logo size={32} />
      </View>
    </Screen>
  );
}
