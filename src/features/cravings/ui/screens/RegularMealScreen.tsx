export function RegularMealScreen() {
  return null;
}
