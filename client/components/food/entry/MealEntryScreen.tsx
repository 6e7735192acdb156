import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsLocked } from '@/api/subscription';
import { SubscriptionLock } from '@/components/subscription/SubscriptionLock';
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
import { PhotoEntry } from '../photo/PhotoEntry';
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
  const { camera, haptics } = useServices();
  const { logMeal } = useMealActions();
  const { input, setInput } = useStoredMealInput();
  const today = useToday();
  const [date = today, setDate] = useState(initialDate);
  const [selectedMode, setSelectedMode] = useState<EntryMode | null>(null);
  const [scannedDigits, setScannedDigits] = useState('');

  const isLocked = useIsLocked();
  const [photoOption, barcodeOption] = ENTRY_MODES;
  const defaultOption = isLocked ? barcodeOption : photoOption;
  const initialOption = ENTRY_MODES.find(({ mode }) => mode === initialMode) ?? defaultOption;
  const isCameraDenied = usePermission('camera').state === 'denied';
  const isCameraFallback = selectedMode === null && initialOption.needsCamera && isCameraDenied;
  const requestedMode = isCameraFallback ? 'text' : (selectedMode ?? initialOption.mode);
  const mode = useEntryModes().find((option) => option.mode === requestedMode)?.mode ?? 'text';

  function selectMode(newMode: EntryMode, digits = '') {
    setScannedDigits(digits);
    setSelectedMode(newMode);
  }

  function handleBarcode(digits: string) {
    haptics.play('impact');
    selectMode('barcode', digits);
  }

  const header = (
    <View className="gap-1">
      <ScreenHeader
        title="Log a meal"
        navigation={{ type: 'close', onPress: goBack }}
        actions={<DaySwitcher date={date} onChange={setDate} />}
      />
      <ModeSwitcher value={mode} onChange={selectMode} />
    </View>
  );

  if (!input) return <Screen header={header}>{null}</Screen>;

  if (mode === 'photo' && isLocked) {
    return (
      <Screen header={header}>
        <SubscriptionLock feature="photoEstimates" />
      </Screen>
    );
  }

  if (mode === 'photo') {
    // A user who asked for Photo is not taken away from it by a packet beside the plate.
    const isModeChosen = selectedMode !== null || initialMode !== undefined;
    return (
      <PhotoEntry
        header={header}
        date={date}
        onBarcode={isModeChosen ? undefined : handleBarcode}
        onContinueAsText={() => selectMode('text')}
      />
    );
  }

  if (mode === 'barcode') {
    const continueAsText = (item?: MealItem) => {
      if (item) setInput({ ...input, items: [...input.items, item] });
      selectMode('text');
    };
    return (
      <BarcodeEntry
        header={header}
        date={date}
        initialDigits={scannedDigits}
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
