import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraViewProps } from '../ui/CameraView';

export function DeviceCameraView({ ref, facing, isFlashOn, onReady, onUnavailable }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.9, shutterSound: false });
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      onCameraReady={onReady}
      onMountError={onUnavailable}
    />
  );
}
