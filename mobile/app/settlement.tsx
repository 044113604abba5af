export function SettlementRoute() {
  return null;
}
