export function PropertyRoute() {
  return null;
}
