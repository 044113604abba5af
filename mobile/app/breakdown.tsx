export function BreakdownRoute() {
  return null;
}
