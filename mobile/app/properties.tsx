export function PropertiesRoute() {
  return null;
}
