export function CustomFoodFormScreen() {
  return null;
}
