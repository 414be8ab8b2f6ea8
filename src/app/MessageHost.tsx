import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCheckIn } from '../features/streak/ui/useCheckIn';
import { useAppDispatch, useAppSelector } from '../shared/hooks/storeHooks';
import { useAnnouncement } from '../shared/hooks/useAnnouncement';
import { dismissMessage, selectMessage, showMessage, type Message } from '../shared/messages/messageSlice';
import { selectHasWriteFailed } from '../shared/system/systemSlice';
import { SHADOWS } from '../shared/theme/tokens';
import { Icon, Text, Touchable } from '../shared/ui';

const MESSAGE_ICONS = { info: Info, saved: CircleCheck, error: CircleAlert };
const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

function MessageBar({ message }: { message: Message }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCheckedIn, checkIn } = useCheckIn();
  const offersCheckIn = message.kind === 'saved' && !isCheckedIn;
  const durationMs = offersCheckIn || message.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message.text);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(dismissMessage()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, durationMs, message]);

  return (
    <View
      className="flex-row flex-wrap justify-end rounded-button bg-inverseSurface px-4 py-1"
      style={SHADOWS.raised}
    >
      <Touchable
        role="alert"
        label={message.text}
        className="grow basis-40 flex-row items-center gap-3 py-2"
        onPress={() => dispatch(dismissMessage())}
      >
        <Icon icon={MESSAGE_ICONS[message.kind]} size={20} color="onInverse" />
        <Text variant="caption" weight="medium" color="onInverse" className="flex-1">
          {message.text}
        </Text>
      </Touchable>
      {offersCheckIn && (
        <Touchable
          label={t('actions.checkIn')}
          className="min-w-11 justify-center ps-3"
          onPress={() => {
            dispatch(dismissMessage());
            checkIn();
          }}
        >
          <Text variant="caption" weight="semibold" color="inverseAccent">
            {t('actions.checkIn')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shows the current message above every screen and the keyboard. */
export function MessageHost() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const message = useAppSelector(selectMessage);
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);

  useEffect(() => {
    if (hasWriteFailed) dispatch(showMessage({ kind: 'error', text: t('errors.writeRetrying') }));
  }, [dispatch, hasWriteFailed, t]);

  if (message === null) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{ position: 'absolute', start: 20, end: 20, bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Animated.View key={message.text} entering={FadeInDown.duration(200)}>
        <MessageBar message={message} />
      </Animated.View>
    </KeyboardStickyView>
  );
}
