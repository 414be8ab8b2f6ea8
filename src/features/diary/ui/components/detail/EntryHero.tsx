import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../../shared/hooks/storeHooks';
import { useServices } from '../../../../../shared/hooks/useServices';
import { Card, Notice } from '../../../../../shared/ui';
import { selectAreNumbersHidden } from '../../../../preferences/application/preferencesSlice';
import type { FoodEntry } from '../../../domain/foodEntry';
import { useEntryFood } from '../../useEntryFood';
import { Photo } from '../Photo';
import { SugarHeading } from '../SugarHeading';

/** The large photo, with the food's name and estimate below it. */
export function EntryHero({ entry }: { entry: FoodEntry }) {
  const { t } = useTranslation('diary');
  const { photoStorage } = useServices();
  const areNumbersHidden = useAppSelector(selectAreNumbersHidden);
  const { name, image } = useEntryFood()(entry);
  const path = entry.cutoutPath ?? entry.photoPath;
  return (
    <Card>
      <View className="aspect-square overflow-hidden rounded-t-card bg-accentSurface">
        {/* A blurred copy fills the frame around a photo of any aspect ratio. */}
        {entry.cutoutPath === null && (
          <View className="absolute -inset-12">
            <Photo uri={photoStorage.getUri(entry.thumbnailPath)} blurRadius={24} />
          </View>
        )}
        <Photo
          uri={photoStorage.getUri(path)}
          isUncropped
          label={t('detail.photo', { food: name })}
          fallbackImage={image}
          fallbackSize={140}
        />
      </View>
      <View className="gap-2 p-4">
        <SugarHeading title={name} sugarGrams={areNumbersHidden ? null : entry.sugarGrams} />
        {!photoStorage.hasPhoto(path) && <Notice text={t('detail.photoMissing')} />}
      </View>
    </Card>
  );
}
