export function OperatorLinks() {
  return null;
}
