import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { selectHasOpenSheet } from '../../../../shared/system/systemSlice';
import { Button, Illustration, playHaptic, Sheet } from '../../../../shared/ui';
import { markCelebrated, selectUncelebratedIds } from '../../application/badgesSlice';
import { BADGES, type Badge } from '../../domain/badges';
import { BadgeCaption } from './BadgeCaption';
import { Confetti } from './Confetti';
import { Medallion } from './Medallion';

/** Lets a closing sheet or a screen transition finish, and gathers the badges that one action earns. */
const CELEBRATION_DELAY_MS = 600;

function SingleBadge({ badge }: { badge: Badge }) {
  return (
    <View className="gap-1 pb-2">
      <View className="items-center py-7">
        <Confetti />
        <Medallion badge={badge} size={144} />
      </View>
      <BadgeCaption badge={badge} />
    </View>
  );
}

function SeveralBadges({ badges }: { badges: readonly Badge[] }) {
  return (
    <View className="gap-2">
      <View className="items-center py-12">
        <Confetti />
        <Illustration source={partyPopper} size={96} />
      </View>
      {badges.map((badge) => (
        <View key={badge.id} className="flex-row items-center gap-3 rounded-card bg-surfaceInset px-3 py-2">
          <Medallion badge={badge} size={48} />
          <BadgeCaption badge={badge} isInRow />
        </View>
      ))}
    </View>
  );
}

/** One sheet for all newly earned badges. It waits until the tabs have the focus, so it never interrupts a flow. */
export function BadgeCelebration() {
  const { t } = useTranslation('badges');
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasOpenSheet = useAppSelector(selectHasOpenSheet);
  const uncelebratedIds = useAppSelector(selectUncelebratedIds);
  // Kept after dismissal, so that the sheet does not empty while it fades out.
  const [shownIds, setShownIds] = useState<readonly string[]>([]);

  useEffect(() => {
    if (!isFocused || hasOpenSheet || uncelebratedIds.length === 0) return;
    const timer = setTimeout(() => {
      setShownIds(uncelebratedIds);
      playHaptic('success');
    }, CELEBRATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasOpenSheet, isFocused, uncelebratedIds]);

  const badges = BADGES.filter((badge) => shownIds.includes(badge.id));
  const onlyBadge = badges.length === 1 ? badges[0] : undefined;
  const dismissCelebration = () => dispatch(markCelebrated(shownIds));

  return (
    <Sheet
      isVisible={isFocused && badges.some((badge) => uncelebratedIds.includes(badge.id))}
      title={onlyBadge ? t('celebration.single') : t('celebration.several', { count: badges.length })}
      onClose={dismissCelebration}
    >
      {onlyBadge ? <SingleBadge badge={onlyBadge} /> : <SeveralBadges badges={badges} />}
      <Button label={t('celebration.dismiss')} onPress={dismissCelebration} />
    </Sheet>
  );
}
