import Archive from 'lucide-react-native/icons/archive';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { createLaterTimestamp, createTimestamp } from '../../../../shared/date/timestamp';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useServices } from '../../../../shared/hooks/useServices';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { showMessage } from '../../../../shared/messages/messageSlice';
import { Button, DiscardGuard, playHaptic, Screen, Text } from '../../../../shared/ui';
import { saveCustomFoods, selectCustomFoods } from '../../application/customFoodsSlice';
import { parseCustomFoodInput, toCustomFoodInput } from '../../domain/customFoodInput';
import { CustomFoodFields } from '../components/CustomFoodFields';

export function CustomFoodFormScreen({ navigation, route: { params = {} } }: ScreenProps<'CustomFoodForm'>) {
  const { t } = useTranslation(['catalog', 'common']);
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const { formatLocale } = useLocalization();
  const editedFood = useAppSelector(selectCustomFoods).find((food) => food.id === params.foodId);
  const [foodId] = useState(() => params.foodId ?? system.createId());
  const [initialInput] = useState(() => toCustomFoodInput(editedFood, params.searchText));
  const [input, setInput] = useState(initialInput);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const validation = parseCustomFoodInput(input, formatLocale);
  const isFromPicker = params.searchText !== undefined;

  // Leaving waits for the render in which DiscardGuard has let go.
  useEffect(() => {
    if (status !== 'saved') return;
    if (isFromPicker) navigation.popTo('LogFood', { pickedFoodId: foodId }, { merge: true });
    else navigation.goBack();
  }, [foodId, isFromPicker, navigation, status]);

  function saveFood(isArchived: boolean) {
    if (validation.values === null) return setStatus('rejected');
    const updatedAt = editedFood ? createLaterTimestamp(editedFood.updatedAt) : createTimestamp();
    dispatch(saveCustomFoods([{ id: foodId, ...validation.values, isArchived, updatedAt }]));
    dispatch(showMessage({ kind: 'info', text: t(isArchived ? 'form.archivedMessage' : 'form.saved') }));
    playHaptic('success');
    setStatus('saved');
  }

  return (
    <Screen
      title={t(editedFood ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <Button label={t('common:actions.save')} onPress={() => saveFood(editedFood?.isArchived ?? false)} />
      }
    >
      <CustomFoodFields
        input={input}
        validation={status === 'rejected' ? validation : null}
        onChange={(changes) => setInput({ ...input, ...changes })}
      />
      {editedFood && (
        <>
          <Text variant="caption" color="textMuted">
            {t('form.historyNote')}
          </Text>
          <Button
            variant="surface"
            icon={Archive}
            label={t(editedFood.isArchived ? 'form.unarchive' : 'form.archive')}
            onPress={() => saveFood(!editedFood.isArchived)}
          />
        </>
      )}
      <DiscardGuard hasUnsavedInput={input !== initialInput && status !== 'saved'} />
    </Screen>
  );
}
