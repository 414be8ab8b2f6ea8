export function FoodPickerScreen() {
  return null;
}
