export function HomeSafety() {
  return null;
}
