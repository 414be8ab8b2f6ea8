import { Asset } from 'expo-asset';
import apple from './apple.jpg';
import bubbleTea from './bubble-tea.jpg';
import cheesecake from './cheesecake.jpg';
import chocolateChipCookie from './chocolate-chip-cookie.jpg';
import cola from './cola.jpg';
import croissant from './croissant.jpg';
import doughnut from './doughnut.jpg';
import iceCream from './ice-cream.jpg';
import milkChocolate from './milk-chocolate.jpg';
import strawberries from './strawberries.jpg';

const SAMPLE_PHOTOS = {
  apple,
  'bubble-tea': bubbleTea,
  cheesecake,
  'chocolate-chip-cookie': chocolateChipCookie,
  cola,
  croissant,
  doughnut,
  'ice-cream': iceCream,
  'milk-chocolate': milkChocolate,
  strawberries,
};

/** Resolves with a function from a category id to the URI of its sample photo. */
export async function loadSamplePhotos(): Promise<(categoryId: string) => string> {
  const assets = await Asset.loadAsync(Object.values(SAMPLE_PHOTOS));
  const categoryIds = Object.keys(SAMPLE_PHOTOS);
  return (categoryId) => assets[categoryIds.indexOf(categoryId)]?.localUri ?? '';
}
