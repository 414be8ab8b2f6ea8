import { useIsFocused } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBottomPadding } from '../../../../../shared/hooks/useBottomPadding';
import { useServices } from '../../../../../shared/hooks/useServices';
import {
  IconButton,
  LightStatusBar,
  playHaptic,
  Spinner,
  Text,
  TopBar,
  Touchable,
} from '../../../../../shared/ui';
import type { CameraHandle } from '../../CameraView';

interface ViewfinderProps {
  isCameraAllowed: boolean;
  isBusy: boolean;
  onShutter: (takePhoto: () => Promise<string>) => void;
  onOpenLibrary: () => void;
  onUnavailable: () => void;
}

export function Viewfinder({
  isCameraAllowed,
  isBusy,
  onShutter,
  onOpenLibrary,
  onUnavailable,
}: ViewfinderProps) {
  const { t } = useTranslation(['diary', 'common']);
  const { CameraView } = useServices();
  const isFocused = useIsFocused();
  const bottomPadding = useBottomPadding();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isFrontFacing, setIsFrontFacing] = useState(false);

  function pressShutter() {
    const camera = cameraRef.current;
    if (!camera) return;
    playHaptic('impact');
    onShutter(() => camera.takePhoto());
  }

  const flashButton = (
    <IconButton
      variant="onDark"
      icon={isFlashOn ? Zap : ZapOff}
      label={t(isFlashOn ? 'camera.turnFlashOff' : 'camera.turnFlashOn')}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );

  return (
    <View className="flex-1 bg-black">
      <LightStatusBar />
      {isCameraAllowed && isFocused && (
        <CameraView
          ref={cameraRef}
          facing={isFrontFacing ? 'front' : 'back'}
          isFlashOn={isFlashOn}
          onReady={() => setIsReady(true)}
          onUnavailable={onUnavailable}
        />
      )}
      <View className="bg-black/55">
        <TopBar variant="onDark" exitKind="close" title={t('common:actions.logFood')} action={flashButton} />
      </View>
      <View className="flex-1 items-center justify-center px-7 py-4">
        <View className="max-h-96 w-full flex-1 rounded-sheet border-[3px] border-white/90" />
      </View>
      <View className="gap-3 bg-black/55 px-5 pt-3" style={{ paddingBottom: bottomPadding }}>
        <Text variant="caption" color="onDark" className="text-center">
          {t('camera.hint')}
        </Text>
        <View className="flex-row items-center justify-around">
          <IconButton
            variant="onDark"
            icon={Images}
            label={t('camera.choosePhoto')}
            onPress={onOpenLibrary}
          />
          <Touchable
            label={t('camera.takePhoto')}
            disabled={!isReady || isBusy}
            className="h-20 w-20 items-center justify-center rounded-full border-[5px] border-white bg-primary"
            onPress={pressShutter}
          >
            {isBusy && <Spinner color="onPrimary" />}
          </Touchable>
          <IconButton
            variant="onDark"
            icon={SwitchCamera}
            label={t('camera.switchCamera')}
            onPress={() => setIsFrontFacing(!isFrontFacing)}
          />
        </View>
      </View>
    </View>
  );
}
