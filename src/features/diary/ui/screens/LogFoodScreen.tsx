export function LogFoodScreen() {
  return null;
}
