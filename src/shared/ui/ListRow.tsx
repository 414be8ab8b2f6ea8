import { View } from 'react-native';
import { Chevron } from './Chevron';
import { getRowLabel, ROW_CLASS, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

/** A row of a `ListGroup`: a link with `onPress`, a plain fact without. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress?: () => void }) {
  if (!onPress) {
    return (
      <View accessible aria-label={getRowLabel(content)} className={ROW_CLASS}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable label={getRowLabel(content)} onPress={onPress} className={ROW_CLASS}>
      <RowContent {...content} />
      <Chevron />
    </Touchable>
  );
}
