import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { Button, playHaptic } from '../../../../shared/ui';
import { practiseSkill } from '../../application/practiseSkill';
import { selectPractisedCount } from '../../application/skillSelectors';
import type { Skill } from '../../domain/skills';

/** Disabled after any practice since mount, so that a double press or a finished guide does not count twice. */
export function MarkPractisedButton({ skill }: { skill: Skill }) {
  const { t } = useTranslation('skills');
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => selectPractisedCount(state, skill));
  const [initialCount] = useState(count);
  const isMarked = count > initialCount;
  useAnnouncement(isMarked ? t('page.marked') : undefined);
  return (
    <Button
      variant={isMarked ? 'plain' : 'soft'}
      icon={isMarked ? Check : undefined}
      label={t(isMarked ? 'page.marked' : 'page.markPractised')}
      isDisabled={isMarked}
      onPress={() => {
        playHaptic('success');
        dispatch(practiseSkill(skill));
      }}
    />
  );
}
