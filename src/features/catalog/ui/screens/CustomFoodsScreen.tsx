export function CustomFoodsScreen() {
  return null;
}
