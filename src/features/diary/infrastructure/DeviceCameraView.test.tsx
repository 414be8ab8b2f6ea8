import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import type { CameraHandle } from '../ui/CameraView';
import { DeviceCameraView } from './DeviceCameraView';

function renderCamera() {
  const ref = createRef<CameraHandle>();
  const onUnavailable = jest.fn();
  render(
    <DeviceCameraView
      ref={ref}
      facing="back"
      isFlashOn={false}
      onReady={jest.fn()}
      onUnavailable={onUnavailable}
    />,
  );
  return { ref, onUnavailable };
}

test('resolves with the URI of the picture', async () => {
  const picture = { uri: 'file:///cache/Camera/a.jpg', width: 1, height: 1, format: 'jpg' };
  (jest.spyOn(CameraView.prototype, 'takePictureAsync') as jest.Mock).mockResolvedValue(picture);
  const { ref } = renderCamera();

  expect(await ref.current?.takePhoto()).toBe(picture.uri);
});

test('rejects when the native view returns no picture', async () => {
  (jest.spyOn(CameraView.prototype, 'takePictureAsync') as jest.Mock).mockResolvedValue(undefined);
  const { ref } = renderCamera();

  await expect(ref.current?.takePhoto()).rejects.toThrow('no picture');
});

test('reports a camera that cannot start', () => {
  const { onUnavailable } = renderCamera();

  fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'Camera is in use' });

  expect(onUnavailable).toHaveBeenCalled();
});
