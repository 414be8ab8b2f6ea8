import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { PagerProps } from '../../src/features/calendar/ui/Pager';
import { useIsRtl } from '../../src/shared/hooks/useIsRtl';

const DRAG_THRESHOLD = 10;
const SWIPE_THRESHOLD = 60;

/** Pages that follow a mouse or touch drag, without a settling animation. */
export function FakePager({ pageIndex, lastPageIndex, renderPage, onPageChange }: PagerProps) {
  const direction = useIsRtl() ? -1 : 1;
  const startRef = useRef({ pageX: 0, pageY: 0 });
  const [dragOffset, setDragOffset] = useState(0);
  const pageIndexes = [pageIndex - 1, pageIndex, pageIndex + 1].filter((index) => index <= lastPageIndex);

  function recordStart(event: GestureResponderEvent) {
    // The browser would otherwise drag an image or select text.
    if ('type' in event.nativeEvent && event.nativeEvent.type === 'mousedown') event.preventDefault();
    startRef.current = { pageX: event.nativeEvent.pageX, pageY: event.nativeEvent.pageY };
    return false;
  }

  function getDragOffset({ nativeEvent }: GestureResponderEvent) {
    return nativeEvent.pageX - startRef.current.pageX;
  }

  function isHorizontalDrag(event: GestureResponderEvent) {
    const verticalDistance = Math.abs(event.nativeEvent.pageY - startRef.current.pageY);
    return Math.abs(getDragOffset(event)) > Math.max(DRAG_THRESHOLD, verticalDistance);
  }

  function finishDrag(event: GestureResponderEvent) {
    setDragOffset(0);
    const offset = getDragOffset(event);
    const targetIndex = pageIndex - Math.sign(offset) * direction;
    if (Math.abs(offset) > SWIPE_THRESHOLD && targetIndex <= lastPageIndex) onPageChange(targetIndex);
  }

  return (
    <View
      testID="pager"
      className="flex-1 overflow-hidden"
      onStartShouldSetResponderCapture={recordStart}
      onMoveShouldSetResponderCapture={isHorizontalDrag}
      onResponderMove={(event) => setDragOffset(getDragOffset(event))}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDragOffset(0)}
    >
      {pageIndexes.map((index) => (
        <View
          key={index}
          className="absolute inset-0"
          style={{
            display: index === pageIndex || dragOffset !== 0 ? 'flex' : 'none',
            transform: [
              { translateX: `${(index - pageIndex) * direction * 100}%` },
              { translateX: dragOffset },
            ],
          }}
        >
          {renderPage(index)}
        </View>
      ))}
      {/* Receives the mouse release, which would otherwise click the dragged row. */}
      {dragOffset !== 0 && <View className="absolute inset-0" />}
    </View>
  );
}
