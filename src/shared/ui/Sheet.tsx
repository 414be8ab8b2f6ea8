import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAppDispatch } from '../hooks/storeHooks';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { registerSheet, unregisterSheet } from '../system/systemSlice';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

const SLIDE_DISTANCE = 320;
const DISMISS_DISTANCE = 60;

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  children: ReactNode;
}

/**
 * A bottom sheet. It is a native modal, so it holds the screen reader's focus and takes Android's back button.
 * iOS presents one modal at a time: change a sheet's content rather than opening a second sheet from it.
 * A sheet that opens without a press must wait until `selectHasOpenSheet` is false.
 */
export function Sheet({ isVisible, onClose, title, children }: SheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { colorScheme } = useTheme();
  const bottomPadding = useBottomPadding();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, { duration: 240 }));
  }, [isVisible, offset]);

  useEffect(() => {
    if (!isVisible) return;
    dispatch(registerSheet());
    return () => void dispatch(unregisterSheet());
  }, [dispatch, isVisible]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => (event.translationY > DISMISS_DISTANCE ? onClose() : offset.set(withTiming(0))));

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeProvider colorScheme={colorScheme}>
          <View className="flex-1 bg-black/50" onAccessibilityEscape={onClose}>
            <Pressable
              role="button"
              aria-label={t('actions.close')}
              className="min-h-20 flex-1"
              onPress={onClose}
            />
            <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
              <View className="shrink rounded-t-sheet bg-surface">
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false} className="items-center pb-4 pt-3">
                    <View className="h-1 w-10 rounded-full bg-border" />
                  </View>
                </GestureDetector>
                <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
                  <View className="gap-3 px-5" style={{ paddingBottom: bottomPadding }}>
                    {title && (
                      <Text role="heading" variant="heading" className="text-center">
                        {title}
                      </Text>
                    )}
                    {children}
                  </View>
                </ScrollView>
              </View>
            </Animated.View>
          </View>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
