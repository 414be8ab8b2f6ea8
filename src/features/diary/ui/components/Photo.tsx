import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../../shared/ui';

interface PhotoProps {
  uri: string;
  /** Stands in when the file is missing. */
  fallbackImage: number;
  fallbackSize: number;
  /** Omit it where the surrounding control already names the photo. */
  label?: string;
  isCutout?: boolean;
}

/** One of the user's photos, filling its parent. */
export function Photo({ uri, fallbackImage, fallbackSize, label, isCutout = false }: PhotoProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View className="absolute inset-0 items-center justify-center bg-accentSurface">
      {failedUri === uri ? (
        <View testID="photo-fallback">
          <Illustration source={fallbackImage} size={fallbackSize} />
        </View>
      ) : (
        <Image
          testID="photo"
          source={{ uri }}
          recyclingKey={uri}
          alt={label ?? ''}
          accessible={label !== undefined}
          contentFit={isCutout ? 'contain' : 'cover'}
          // A disk cache would keep copies of deleted photos.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
    </View>
  );
}
