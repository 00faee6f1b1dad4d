export function formatUnitName({ building, label }: { building: string; label: string }): string {
  return building ? `${building} ${label}` : `Unit ${label}`;
}
