import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView, {
  type PagerViewOnPageSelectedEvent,
  type PageScrollStateChangedNativeEvent,
} from 'react-native-pager-view';
import type { PagerProps } from '../ui/Pager';

/** Slots on each side of the centre. iOS lays slots out in quadratic time, so their count is bounded. */
const WINDOW_RADIUS = 52;

interface PagerWindowProps extends PagerProps {
  firstSlotIndex: number;
  slotCount: number;
  onIdleChange: (isIdle: boolean) => void;
}

/** One native pager with a constant list of slots, which are empty except around `pageIndex`. */
function PagerWindow({ firstSlotIndex, slotCount, pageIndex, ...props }: PagerWindowProps) {
  const position = pageIndex - firstSlotIndex;
  const [initialPosition] = useState(position);
  const pagerRef = useRef<PagerView>(null);
  const nativePositionRef = useRef(position);
  const isCommandPendingRef = useRef(false);

  useLayoutEffect(() => {
    if (position === nativePositionRef.current) return;
    nativePositionRef.current = position;
    isCommandPendingRef.current = true;
    // An animation would scroll across empty slots.
    pagerRef.current?.setPageWithoutAnimation(position);
  }, [position]);

  function handlePageSelected({ nativeEvent }: PagerViewOnPageSelectedEvent) {
    // Commands emit this event too, asynchronously. The event of a superseded command must not revert `pageIndex`.
    if (nativeEvent.position === nativePositionRef.current) {
      isCommandPendingRef.current = false;
    } else if (!isCommandPendingRef.current) {
      nativePositionRef.current = nativeEvent.position;
      props.onPageChange(firstSlotIndex + nativeEvent.position);
    }
  }

  function handleScrollStateChange({ nativeEvent }: PageScrollStateChangedNativeEvent) {
    // iOS emits no event for commands that cancel out within a frame.
    if (nativeEvent.pageScrollState === 'dragging') isCommandPendingRef.current = false;
    props.onIdleChange(nativeEvent.pageScrollState === 'idle');
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      style={{ flex: 1 }}
      initialPage={initialPosition}
      overdrag
      onPageSelected={handlePageSelected}
      onPageScrollStateChanged={handleScrollStateChange}
    >
      {Array.from({ length: slotCount }, (_, slotPosition) => (
        <View key={slotPosition}>
          {Math.abs(slotPosition - position) <= 1 && props.renderPage(firstSlotIndex + slotPosition)}
        </View>
      ))}
    </PagerView>
  );
}

/**
 * Adding or moving the children of a mounted PagerView shifts its position, and on iOS a new child count also
 * disconnects its scroll events. So the slots never change: a new window of slots mounts a new PagerView.
 */
export function DevicePager(props: PagerProps) {
  const { pageIndex, lastPageIndex } = props;
  const [centerIndex, setCenterIndex] = useState(pageIndex);
  const [isIdle, setIsIdle] = useState(true);

  // On an outermost slot the window moves only after the swipe has settled.
  const maxDistance = isIdle ? WINDOW_RADIUS - 1 : WINDOW_RADIUS;
  if (Math.abs(pageIndex - centerIndex) > maxDistance) {
    setCenterIndex(pageIndex);
    setIsIdle(true);
  }

  const firstSlotIndex = centerIndex - WINDOW_RADIUS;
  const slotCount = Math.min(centerIndex + WINDOW_RADIUS, lastPageIndex) - firstSlotIndex + 1;
  return (
    <PagerWindow
      {...props}
      key={`${firstSlotIndex}:${slotCount}`}
      firstSlotIndex={firstSlotIndex}
      slotCount={slotCount}
      onIdleChange={setIsIdle}
    />
  );
}
