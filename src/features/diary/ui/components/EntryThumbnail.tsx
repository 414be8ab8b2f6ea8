import { View } from 'react-native';
import { useServices } from '../../../../shared/hooks/useServices';
import type { FoodEntry } from '../../domain/foodEntry';
import { useEntryFood } from '../useEntryFood';
import { Photo } from './Photo';

interface EntryThumbnailProps {
  entry: FoodEntry;
  /** Size and radius. */
  className: string;
}

export function EntryThumbnail({ entry, className }: EntryThumbnailProps) {
  const { photoStorage } = useServices();
  const getEntryFood = useEntryFood();
  return (
    <View className={`overflow-hidden bg-accentSurface ${className}`}>
      <Photo
        uri={photoStorage.getUri(entry.thumbnailPath)}
        isUncropped={entry.cutoutPath !== null}
        fallbackImage={getEntryFood(entry).image}
      />
    </View>
  );
}
