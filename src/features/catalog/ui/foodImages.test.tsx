import { CATEGORIES } from '../domain/categories';
import { getFoodImage } from './foodImages';

describe('getFoodImage', () => {
  test('has an image for the imageKey of every category', () => {
    const fallbackImage = getFoodImage('plate');

    const categoriesWithoutImage = CATEGORIES.filter(
      ({ imageKey }) => imageKey !== 'plate' && getFoodImage(imageKey) === fallbackImage,
    );

    expect(categoriesWithoutImage).toEqual([]);
  });

  test('returns the plate for an unknown imageKey', () => {
    expect(getFoodImage('unknown')).toBe(getFoodImage('plate'));
  });
});
