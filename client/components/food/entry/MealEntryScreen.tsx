import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner, Screen, ScreenHeader } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { useToday } from '@/hooks/useToday';
import { goBack } from '@/utils/goBack';

import { BarcodeEntry } from '../barcode/BarcodeEntry';
import { DaySwitcher } from '../DaySwitcher';
import { MealEditor } from '../editor/MealEditor';
import { createItem, EMPTY_INPUT, type MealContent, type MealItem } from '../editor/mealInput';
import { MealTextField } from '../editor/MealTextField';
import { useMealActions } from '../useMealActions';
import { ENTRY_MODES, useEntryModes, type EntryMode } from './entryModes';
import { ModeSwitcher } from './ModeSwitcher';
import { RecentMeals } from './RecentMeals';
import { useStoredMealInput } from './useStoredMealInput';
import { VoicePanel } from './VoicePanel';

interface MealEntryScreenProps {
  initialMode?: string;
  /** Defaults to today. */
  initialDate?: string;
}

export function MealEntryScreen({ initialMode, initialDate }: MealEntryScreenProps) {
  const navigation = useNavigation();
  const { camera } = useServices();
  const { logMeal } = useMealActions();
  const { input, setInput } = useStoredMealInput();
  const today = useToday();
  const [date = today, setDate] = useState(initialDate);
  const [selectedMode, setSelectedMode] = useState<EntryMode | null>(null);

  const initialOption = ENTRY_MODES.find(({ mode }) => mode === initialMode) ?? ENTRY_MODES[0];
  const isCameraDenied = usePermission('camera').state === 'denied';
  const isCameraFallback = selectedMode === null && initialOption.needsCamera && isCameraDenied;
  const requestedMode = isCameraFallback ? 'text' : (selectedMode ?? initialOption.mode);
  const mode = useEntryModes().find((option) => option.mode === requestedMode)?.mode ?? 'text';

  const header = (
    <View className="gap-1">
      <ScreenHeader
        title="Log a meal"
        navigation={{ type: 'close', onPress: goBack }}
        actions={<DaySwitcher date={date} onChange={setDate} />}
      />
      <ModeSwitcher value={mode} onChange={setSelectedMode} />
    </View>
  );

  if (!input) return <Screen header={header}>{null}</Screen>;

  if (mode === 'barcode') {
    const continueAsText = (item?: MealItem) => {
      if (item) setInput({ ...input, items: [...input.items, item] });
      setSelectedMode('text');
    };
    return (
      <BarcodeEntry
        header={header}
        date={date}
        onSave={(entry) => logMeal({ method: mode, date, entries: [entry] }).then(goBack)}
        onContinueAsText={continueAsText}
      />
    );
  }

  async function saveContent(content: MealContent) {
    await logMeal({ ...content, method: mode, date });
    setInput(EMPTY_INPUT);
    // The user can close the screen while the last parse is awaited.
    if (navigation.isFocused()) goBack();
  }

  return (
    <MealEditor header={header} input={input} onChange={setInput} onSave={saveContent}>
      {isCameraFallback && (
        <Banner
          tone="neutral"
          icon="videocam-off-outline"
          message="The camera is off, so type your meal."
          action={{ label: 'Settings', onPress: () => void camera.openSettings() }}
        />
      )}
      {mode === 'voice' ? (
        <VoicePanel input={input} onChange={setInput} />
      ) : (
        <MealTextField autoFocus input={input} onChange={setInput} />
      )}
      {mode === 'text' && !input.text && input.items.length === 0 && (
        <RecentMeals
          onSelect={(entries) => setInput({ text: '', items: entries.map(createItem) })}
        />
      )}
    </MealEditor>
  );
}
