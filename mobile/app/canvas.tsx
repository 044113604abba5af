export function CanvasRoute() {
  return null;
}
