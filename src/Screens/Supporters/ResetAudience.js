export function ResetAudience() {
  return null;
}
