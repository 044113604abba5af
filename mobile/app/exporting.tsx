export function ExportingRoute() {
  return null;
}
