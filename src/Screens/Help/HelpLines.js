export function HelpLines() {
  return null;
}
