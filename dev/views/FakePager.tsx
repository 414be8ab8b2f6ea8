export function FakePager() {
  return null;
}
