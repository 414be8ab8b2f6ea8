import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Text } from '../../../../shared/ui';

const FLOW_STEPS = [1, 2, 3] as const;

type FlowStep = (typeof FLOW_STEPS)[number];

function StepIndicator({ currentStep }: { currentStep: FlowStep }) {
  const { t } = useTranslation('skills');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.step', { step: currentStep, total: FLOW_STEPS.length })}
      className="flex-row gap-1.5 px-5"
    >
      {FLOW_STEPS.map((step) => (
        <View
          key={step}
          className={`h-1.5 flex-1 rounded-full ${step <= currentStep ? 'bg-accent' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}

interface FlowScreenProps {
  step: FlowStep;
  title: string;
  subtitle?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** One step of the craving flow. */
export function FlowScreen({ step, title, subtitle, footer, children }: FlowScreenProps) {
  return (
    <Screen
      title={<StepIndicator currentStep={step} />}
      exitKind={step === 1 ? 'close' : 'back'}
      footer={footer}
    >
      <View className="gap-3">
        <View>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle && <Text color="textMuted">{subtitle}</Text>}
        </View>
        {children}
      </View>
    </Screen>
  );
}
