export function ScaleRoute() {
  return null;
}
