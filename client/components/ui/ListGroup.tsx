import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  /** Rows, usually `ListRow`. A separator is drawn between them. */
  children: ReactNode;
}

export function ListGroup({ title, footnote, children }: ListGroupProps) {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="captionStrong" color="muted" className="px-4 pt-2">
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="mx-4 h-px bg-inset" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" color="muted" className="px-4">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
