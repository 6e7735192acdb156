import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { zSendMessageRequest } from '@/api/generated/zod.gen';
import { useDraftText } from '@/coach/hooks';
import { FieldError, Icon, IconButton, Text } from '@/components/ui';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useAccount } from '@/context/AccountContext';
import { useDictation } from '@/hooks/useDictation';
import { useInputColors } from '@/hooks/useInputColors';
import { useToastClearance } from '@/hooks/useToastClearance';
import { formatInteger } from '@/utils/formatCount';
import { joinClassNames } from '@/utils/joinClassNames';

import { StarterChips } from './StarterChips';

const MAX_LENGTH = zSendMessageRequest.shape.body.maxLength ?? Infinity;
const COUNTER_THRESHOLD = MAX_LENGTH * 0.9;

interface ComposerProps {
  /** Whether the user can see the screen. Dictation stops otherwise. */
  isVisible: boolean;
  starters: string[];
  /** Resolves to whether the message was stored. */
  onSend: (body: string) => Promise<boolean>;
  onSelectStarter: (starter: string) => void;
}

export function Composer({ isVisible, starters, onSend, onSelectStarter }: ComposerProps) {
  const inputColors = useInputColors();
  const { messageDraft } = useAccount();
  const text = useDraftText();
  const dictation = useDictation({
    isEnabled: isVisible,
    text,
    onTextChange: (newText) => messageDraft.setText(newText),
  });
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  const length = text.trim().length;
  const isTooLong = length > MAX_LENGTH;

  async function sendDraft() {
    // Read from the store and cleared at once, so that a second tap finds nothing to send.
    const body = messageDraft.getState().trim();
    if (!body) return;
    messageDraft.setText('');
    if (!(await onSend(body))) messageDraft.appendText(body);
  }

  return (
    <View
      className="gap-1 bg-background pb-2 pt-1"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {dictation.isListening && <ListeningLabel />}
      {!dictation.isListening && length === 0 && (
        <StarterChips starters={starters} onSelect={onSelectStarter} />
      )}
      {length >= COUNTER_THRESHOLD && <LengthNotice length={length} />}
      <View
        className={joinClassNames(
          'mx-4 flex-row items-end rounded-sheet border-[1.5px] bg-inset pl-4 pr-px',
          isTooLong && 'border-danger',
          !isTooLong && (dictation.isListening ? 'border-accent' : 'border-transparent'),
        )}
      >
        <TextInput
          aria-label="Message your coach"
          placeholder={dictation.isListening ? 'Start talking' : 'Message your coach'}
          value={text}
          onChangeText={(newText) => messageDraft.setText(newText)}
          readOnly={dictation.isListening}
          multiline
          className="max-h-36 min-w-0 flex-1 px-0 py-3 text-[16px] leading-[22px] text-text"
          {...inputColors}
          maxFontSizeMultiplier={MAX_FONT_SCALE.body}
        />
        <View className="flex-row py-px">
          {dictation.isListening && (
            <IconButton
              icon="stop"
              label="Stop dictating"
              variant="primary"
              onPress={dictation.stop}
            />
          )}
          {!dictation.isListening && dictation.isAvailable && (
            <IconButton
              icon="mic-outline"
              label="Dictate"
              variant="ghost"
              color="muted"
              onPress={() => void dictation.start()}
            />
          )}
          {!dictation.isListening && length > 0 && (
            <IconButton
              icon="arrow-up"
              label="Send"
              variant="primary"
              disabled={isTooLong}
              onPress={() => void sendDraft()}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function ListeningLabel() {
  return (
    <View role="status" className="min-h-11 flex-row items-center gap-1.5 px-5">
      <Icon name="mic" size={16} color="accent" />
      <Text variant="captionStrong" color="accent">
        Listening…
      </Text>
    </View>
  );
}

function LengthNotice({ length }: { length: number }) {
  const error = `Up to ${formatInteger(MAX_LENGTH)} characters`;
  const isTooLong = length > MAX_LENGTH;
  return (
    <View className="flex-row items-end gap-3 px-5 py-1">
      <View className="flex-1">
        <FieldError message={isTooLong ? error : undefined} />
      </View>
      <Text variant="caption" color={isTooLong ? 'danger' : 'muted'} tabular>
        {formatInteger(length)} / {formatInteger(MAX_LENGTH)}
      </Text>
    </View>
  );
}
