import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../../shared/ui';

interface PhotoProps {
  uri: string;
  /** Stands in when the file is missing. */
  fallbackImage?: number;
  fallbackSize?: number;
  /** Omit it where the surrounding control already names the photo. */
  label?: string;
  /** Shows the whole photo instead of cropping it to the frame. */
  isUncropped?: boolean;
  blurRadius?: number;
}

/** One of the user's photos, filling its parent. */
export function Photo({
  uri,
  fallbackImage,
  fallbackSize = 32,
  label,
  isUncropped = false,
  blurRadius,
}: PhotoProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View className="absolute inset-0 items-center justify-center">
      {failedUri === uri ? (
        fallbackImage !== undefined && (
          <View testID="photo-fallback">
            <Illustration source={fallbackImage} size={fallbackSize} />
          </View>
        )
      ) : (
        <Image
          testID="photo"
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel={label ?? ''}
          accessible={label !== undefined}
          contentFit={isUncropped ? 'contain' : 'cover'}
          blurRadius={blurRadius}
          // A disk cache would keep copies of deleted photos.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
    </View>
  );
}
