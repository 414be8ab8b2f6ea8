export function CravingSupportScreen() {
  return null;
}
