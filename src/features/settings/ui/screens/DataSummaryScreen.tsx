export function DataSummaryScreen() {
  return null;
}
