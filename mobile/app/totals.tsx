export function TotalsRoute() {
  return null;
}
