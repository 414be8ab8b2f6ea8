import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

/** Rows in one card, with dividers and an optional heading. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" weight="semibold">
          {title}
        </Text>
      )}
      <Card className="px-4 py-1">
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <View className="h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
