import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import candle from '@lobehub/fluent-emoji-3d/assets/1f56f-fe0f.webp';
import fire from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import lantern from '@lobehub/fluent-emoji-3d/assets/1f3ee.webp';
import campsite from '@lobehub/fluent-emoji-3d/assets/1f3d5-fe0f.webp';
import moon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import star from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import sun from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import rocket from '@lobehub/fluent-emoji-3d/assets/1f680.webp';
import trophy from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import herb from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import clover from '@lobehub/fluent-emoji-3d/assets/1f340.webp';
import tulip from '@lobehub/fluent-emoji-3d/assets/1f337.webp';
import sunflower from '@lobehub/fluent-emoji-3d/assets/1f33b.webp';
import tree from '@lobehub/fluent-emoji-3d/assets/1f333.webp';
import graduationCap from '@lobehub/fluent-emoji-3d/assets/1f393.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import wave from '@lobehub/fluent-emoji-3d/assets/1f30a.webp';
import spoon from '@lobehub/fluent-emoji-3d/assets/1f944.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import leaves from '@lobehub/fluent-emoji-3d/assets/1f343.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import gem from '@lobehub/fluent-emoji-3d/assets/1f48e.webp';

/** Keyed by a badge's `imageKey`. */
export const BADGE_IMAGES: Record<string, number> = {
  sparkles,
  candle,
  fire,
  lantern,
  campsite,
  moon,
  star,
  sun,
  rocket,
  trophy,
  seedling,
  herb,
  clover,
  tulip,
  sunflower,
  tree,
  graduationCap,
  camera,
  wave,
  spoon,
  strawberry,
  leaves,
  compass,
  calendar,
  gem,
};
