import bandageImage from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useServices } from '../shared/hooks/useServices';
import { createLocalization } from '../shared/i18n/createLocalization';
import { resolveLanguage } from '../shared/i18n/languages';
import { Button, Spinner, StatusView } from '../shared/ui';
import { AppearanceProvider } from './AppearanceProvider';

/** Without a store there are no settings, so these screens use the device's language and theme. */
function StorelessScreen({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const [localization] = useState(() => {
    const deviceLocale = system.getLocale();
    return createLocalization(resolveLanguage(deviceLocale.languageTags), deviceLocale);
  });
  return (
    <AppearanceProvider localization={localization} theme="system">
      <ScrollView className="bg-background" contentContainerClassName="grow">
        <View className="grow justify-center px-8 py-16">{children}</View>
      </ScrollView>
    </AppearanceProvider>
  );
}

function FailureView({ kind, onRecover }: { kind: 'launchError' | 'crash'; onRecover: () => void }) {
  const { t } = useTranslation();
  return (
    <StatusView image={bandageImage} tint="tintPeach" title={t(`${kind}.title`)} body={t(`${kind}.body`)}>
      <Button label={t(kind === 'crash' ? 'crash.restart' : 'actions.retry')} onPress={onRecover} />
    </StatusView>
  );
}

export function LaunchingScreen() {
  return (
    <StorelessScreen>
      <Spinner size="large" />
    </StorelessScreen>
  );
}

export function LaunchErrorScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <StorelessScreen>
      <FailureView kind="launchError" onRecover={onRetry} />
    </StorelessScreen>
  );
}

export function CrashScreen() {
  const { system } = useServices();
  return (
    <StorelessScreen>
      <FailureView kind="crash" onRecover={() => void system.reloadApp()} />
    </StorelessScreen>
  );
}
