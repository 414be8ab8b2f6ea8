export function OpenCravingCard() {
  return null;
}
