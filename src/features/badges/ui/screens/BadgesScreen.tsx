export function BadgesScreen() {
  return null;
}
