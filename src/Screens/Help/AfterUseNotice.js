export function AfterUseNotice() {
  return null;
}
