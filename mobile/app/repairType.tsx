export function RepairTypeRoute() {
  return null;
}
