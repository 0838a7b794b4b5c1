export function PremiumSettings() {
  return null;
}
