export function ThemeScreen() {
  return null;
}
