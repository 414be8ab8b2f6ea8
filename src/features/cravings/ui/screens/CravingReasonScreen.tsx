export function CravingReasonScreen() {
  return null;
}
