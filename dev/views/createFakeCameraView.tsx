import { Image } from 'expo-image';
import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraViewProps } from '../../src/features/diary/ui/CameraView';

/** A camera that always sees `photoUri`, or cannot start if that is null. */
export function createFakeCameraView(photoUri: string | null) {
  return function FakeCameraView({ ref, onReady, onUnavailable }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(photoUri ?? '') }));
    useEffect(() => (photoUri === null ? onUnavailable() : onReady()), [onReady, onUnavailable]);
    return <Image testID="camera-preview" source={photoUri} alt="" style={StyleSheet.absoluteFill} />;
  };
}
