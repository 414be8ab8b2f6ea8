import eyes from '@lobehub/fluent-emoji-3d/assets/1f440.webp';
import gift from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import leaves from '@lobehub/fluent-emoji-3d/assets/1f343.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import cake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import stew from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import lightning from '@lobehub/fluent-emoji-3d/assets/1f329-fe0f.webp';
import rain from '@lobehub/fluent-emoji-3d/assets/1f327-fe0f.webp';
import droplet from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import television from '@lobehub/fluent-emoji-3d/assets/1f4fa.webp';
import sleepingFace from '@lobehub/fluent-emoji-3d/assets/1f634.webp';
import spoon from '@lobehub/fluent-emoji-3d/assets/1f944.webp';
import alarmClock from '@lobehub/fluent-emoji-3d/assets/23f0.webp';
import type { Outcome, ReasonId } from '../domain/craving';

export const REASON_IMAGES: Record<ReasonId, number> = {
  hunger: stew,
  stress: lightning,
  boredom: television,
  tiredness: sleepingFace,
  habit: alarmClock,
  social: partyPopper,
  reward: gift,
  'low-mood': rain,
  'sensory-cue': eyes,
  thirst: droplet,
};

export const OUTCOME_IMAGES: Record<Outcome, number> = {
  usual: cake,
  smaller: spoon,
  alternative: strawberry,
  none: leaves,
};
