import { useFocusEffect } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, View } from 'react-native';
import { useAppDispatch } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useBottomPadding } from '../../../../shared/hooks/useBottomPadding';
import { Button, Icon, Touchable } from '../../../../shared/ui';
import { updateSettings } from '../../../preferences/application/preferencesSlice';
import { IntroductionStep } from '../components/IntroductionStep';
import { LanguageStep } from '../components/LanguageStep';
import { ReminderStep } from '../components/ReminderStep';
import { StepHeader } from '../components/StepHeader';
import { useIsCondensed } from '../useIsCondensed';

/** The language comes first, so the reload after a change of direction returns to the same step. */
const STEPS = [LanguageStep, IntroductionStep, ReminderStep];

export function OnboardingScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const bottomPadding = useBottomPadding();
  const isCondensed = useIsCondensed();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  function completeStep() {
    if (isLastStep) dispatch(updateSettings({ onboarded: true }));
    else setStepIndex(stepIndex + 1);
  }

  // When condensed it scrolls with the step, because a footer of two buttons would hide languages.
  const restoreButton = isFirstStep && (
    <Button
      variant="plain"
      size="small"
      label={t('restore')}
      onPress={() => navigation.navigate('Restore')}
    />
  );

  return (
    <View className="flex-1 bg-surface">
      <StepHeader stepNumber={stepIndex + 1} stepCount={STEPS.length} />
      <View className="-mt-8 flex-1 overflow-hidden rounded-t-sheet bg-surface">
        {/* The key resets the scroll offset for each step. */}
        <ScrollView key={stepIndex}>
          {Step && <Step />}
          {isCondensed && restoreButton}
        </ScrollView>
        <View className="gap-1 px-5 pt-2" style={{ paddingBottom: bottomPadding }}>
          {!isCondensed && restoreButton}
          <View className="flex-row gap-3">
            {!isFirstStep && (
              <Touchable
                label={t('common:actions.back')}
                onPress={() => setStepIndex(stepIndex - 1)}
                className="w-14 items-center justify-center rounded-button border border-border"
              >
                <Icon icon={ChevronLeft} isDirectional />
              </Touchable>
            )}
            <Button
              className="flex-1"
              label={isLastStep ? t('start') : t('common:actions.continue')}
              onPress={completeStep}
            />
          </View>
        </View>
      </View>
    </View>
  );
}
