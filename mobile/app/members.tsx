export function MembersRoute() {
  return null;
}
