export function CravingOutcomeScreen() {
  return null;
}
