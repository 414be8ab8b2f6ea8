import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useBottomPadding } from '../../../../shared/hooks/useBottomPadding';
import { Button, Text, TopBar } from '../../../../shared/ui';
import { FOOD_GROUP_IDS } from '../../../catalog/domain/categories';
import type { FoodGroupId } from '../../../catalog/domain/foodCategory';
import { buildSearchIndex } from '../../../catalog/domain/searchIndex';
import { FoodRow } from '../../../catalog/ui/components/FoodRow';
import { selectLatestFoods, selectPickableFoods } from '../../application/recentFoodSelectors';
import { listBrowseRows, listSearchRows, type PickerRow } from '../../domain/pickerRows';
import { GroupFilter } from '../components/picker/GroupFilter';
import { SearchField } from '../components/picker/SearchField';
import { SectionHeading } from '../components/picker/SectionHeading';

const RECENT_ROW_COUNT = 5;

export function FoodPickerScreen({ navigation }: ScreenProps<'FoodPicker'>) {
  const { t } = useTranslation(['diary', 'catalog']);
  const bottomPadding = useBottomPadding();
  const foods = useAppSelector(selectPickableFoods);
  const latestFoods = useAppSelector(selectLatestFoods);
  const [searchText, setSearchText] = useState('');
  const [groupId, setGroupId] = useState<FoodGroupId | null>(null);
  const query = useDeferredValue(searchText.trim());

  useEffect(() => buildSearchIndex(foods), [foods]);

  const rows = useMemo(() => {
    if (query !== '') return listSearchRows(foods, query);
    if (groupId !== null) return listBrowseRows(foods, [groupId], []);
    return listBrowseRows(foods, ['custom', ...FOOD_GROUP_IDS], latestFoods.slice(0, RECENT_ROW_COUNT));
  }, [foods, groupId, latestFoods, query]);
  const hasNoMatch = rows[0]?.section === 'closestKinds';

  const pickFood = useCallback(
    (pickedFoodId: string) => navigation.popTo('LogFood', { pickedFoodId }, { merge: true }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: PickerRow }) => (
      <View className="px-5">
        {item.kind === 'food' ? (
          <FoodRow food={item.food} onPress={pickFood} />
        ) : (
          <SectionHeading section={item.section} />
        )}
      </View>
    ),
    [pickFood],
  );

  const addButton = (
    <Button
      variant="soft"
      icon={Plus}
      label={t('catalog:add')}
      onPress={() => navigation.navigate('CustomFoodForm', { searchText: query })}
    />
  );

  return (
    <View className="flex-1 bg-background">
      <TopBar title={t('form.food')} />
      <View className="gap-3 px-5 py-2">
        <SearchField text={searchText} onChange={setSearchText} />
        {query === '' && <GroupFilter groupId={groupId} onChange={setGroupId} />}
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <FlashList
          // Each mode starts at its top.
          key={query === '' ? groupId : 'search'}
          data={rows}
          keyExtractor={(row) => `${row.section}:${row.kind === 'food' ? row.food.id : ''}`}
          getItemType={(row) => row.kind}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListHeaderComponent={
            hasNoMatch ? (
              <View className="gap-1 px-5 pt-3">
                <Text role="heading" variant="heading">
                  {t('picker.noMatch', { query })}
                </Text>
                <Text color="textMuted" className="mb-2">
                  {t('picker.noMatchHint')}
                </Text>
                {addButton}
              </View>
            ) : null
          }
          ListFooterComponent={
            <View className="px-5 pt-3" style={{ paddingBottom: bottomPadding }}>
              {!hasNoMatch && addButton}
            </View>
          }
        />
      </KeyboardAvoidingView>
    </View>
  );
}
