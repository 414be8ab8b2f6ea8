import { pressControl, typeText } from './renderApp';

/** From the Log food form: finds a food in the picker and picks it. */
export async function pickFood(name: string): Promise<void> {
  await pressControl('Search');
  await typeText('Search foods and drinks', name);
  await pressControl(name);
}

/** From the Log food camera: takes a photo, picks a food and saves it with its default portion. */
export async function completeLogFood(name = 'Cola'): Promise<void> {
  await pressControl('Take photo');
  await pickFood(name);
  await pressControl('Save');
}

/** From Today: takes a photo, which opens the form. */
export async function openLogForm(): Promise<void> {
  await pressControl('Log food');
  await pressControl('Take photo');
}
