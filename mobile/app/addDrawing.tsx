export function AddDrawingRoute() {
  return null;
}
