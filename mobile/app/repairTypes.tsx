export function RepairTypesRoute() {
  return null;
}
