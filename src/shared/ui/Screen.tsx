import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { TopBar, type TopBarProps } from './TopBar';

const CONTENT_GAP = 16;

interface ScreenProps extends Omit<TopBarProps, 'variant'> {
  children: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  isFooterRaised?: boolean;
}

/** A stack screen: top bar, scrolling content and an optional footer, clear of safe areas and the keyboard. */
export function Screen({ children, footer, isFooterRaised = false, ...topBarProps }: ScreenProps) {
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background">
      <TopBar {...topBarProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CONTENT_GAP}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? CONTENT_GAP : bottomPadding }}
      >
        <View className="grow gap-4 px-5 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomPadding - CONTENT_GAP }}>
          <View
            className={`gap-2 px-5 ${isFooterRaised ? 'rounded-t-card border border-b-0 border-border bg-surface pt-4' : 'bg-background pt-3'}`}
            style={{ paddingBottom: bottomPadding }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
