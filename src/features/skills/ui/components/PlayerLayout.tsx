import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomPadding } from '../../../../shared/hooks/useBottomPadding';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Text, TopBar } from '../../../../shared/ui';

interface PlayerLayoutProps {
  title: string;
  subtitle?: string;
  /** One icon button at the end of the top bar. */
  action?: ReactNode;
  footer: ReactNode;
  /** A new value remounts the children and resets the scroll offset. The footer keeps its focus. */
  scrollKey?: number;
  children: ReactNode;
}

export function PlayerLayout({ title, subtitle, action, footer, scrollKey, children }: PlayerLayoutProps) {
  const bottomPadding = useBottomPadding();
  const isCompact = useIsCompact();
  const heading = (
    <>
      {!isCompact && (
        <Text role="heading" weight="semibold" color="onDark" className="text-center">
          {title}
        </Text>
      )}
      {subtitle && (
        <Text
          variant={isCompact ? 'navigation' : 'caption'}
          weight="regular"
          color="onDarkMuted"
          className="text-center"
        >
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <View className="flex-1">
      <TopBar variant="onDark" exitKind="close" title={heading} action={action} />
      <ScrollView key={scrollKey} contentContainerStyle={{ flexGrow: 1 }}>
        <View className={`grow items-center justify-center px-5 ${isCompact ? '' : 'gap-6 py-2'}`}>
          {children}
        </View>
      </ScrollView>
      <View className="flex-row items-center gap-3 px-5 pt-3" style={{ paddingBottom: bottomPadding }}>
        {footer}
      </View>
    </View>
  );
}
