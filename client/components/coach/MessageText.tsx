import { View } from 'react-native';

import { Text } from '@/components/ui';
import { preventFigureWrapping } from '@/utils/preventFigureWrapping';

const BULLET_PREFIX = '• ';

/** Shows a coach's message, whose lines that start with a bullet get a hanging indent. */
export function MessageText({ text }: { text: string }) {
  const lines = preventFigureWrapping(text).split('\n').filter(Boolean);

  return (
    <View accessible role="group" aria-label={`Coach: ${text}`} className="gap-1.5">
      {lines.map((line, index) =>
        line.startsWith(BULLET_PREFIX) ? (
          <View key={index} className="flex-row gap-2">
            <Text color="accent">•</Text>
            <Text selectable className="shrink">
              {line.slice(BULLET_PREFIX.length)}
            </Text>
          </View>
        ) : (
          <Text key={index} selectable>
            {line}
          </Text>
        ),
      )}
    </View>
  );
}
