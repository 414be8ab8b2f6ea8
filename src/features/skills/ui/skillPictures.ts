import leaves from '@lobehub/fluent-emoji-3d/assets/1f343.webp';
import island from '@lobehub/fluent-emoji-3d/assets/1f3dd-fe0f.webp';
import chocolate from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import teacup from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import balloon from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import box from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import shoe from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import lunchBox from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/1f49b.webp';
import wave from '@lobehub/fluent-emoji-3d/assets/1f30a.webp';
import hourglass from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import memo from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import puzzlePiece from '@lobehub/fluent-emoji-3d/assets/1f9e9.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import cloud from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import speechBubble from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import headphones from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import moon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import type { ColorName } from '../../../shared/theme/tokens';
import type { SkillId } from '../domain/skills';

export const SKILL_PICTURES: Record<SkillId, { image: number; tint: ColorName }> = {
  'mindful-pause': { image: leaves, tint: 'tintGreen' },
  'guided-imagery': { image: island, tint: 'tintBlue' },
  'portion-reduction': { image: chocolate, tint: 'tintPeach' },
  'drink-substitution': { image: teacup, tint: 'tintGreen' },
  'paced-breathing': { image: balloon, tint: 'tintPink' },
  'stimulus-control': { image: box, tint: 'tintYellow' },
  'brisk-walk': { image: shoe, tint: 'tintViolet' },
  'regular-eating': { image: lunchBox, tint: 'tintPeach' },
  'self-compassion': { image: heart, tint: 'tintPink' },
  'urge-surfing': { image: wave, tint: 'tintBlue' },
  postponement: { image: hourglass, tint: 'tintYellow' },
  'implementation-intention': { image: memo, tint: 'tintViolet' },
  'visuospatial-task': { image: puzzlePiece, tint: 'tintGreen' },
  'mindful-eating': { image: strawberry, tint: 'tintPink' },
  'cognitive-defusion': { image: cloud, tint: 'tintBlue' },
  'refusal-rehearsal': { image: speechBubble, tint: 'tintViolet' },
  'behavioral-activation': { image: headphones, tint: 'tintPeach' },
  'sleep-extension': { image: moon, tint: 'tintViolet' },
  'label-reading': { image: magnifier, tint: 'tintYellow' },
  'coping-plan': { image: compass, tint: 'tintGreen' },
};
