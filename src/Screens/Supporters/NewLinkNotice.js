export function NewLinkNotice() {
  return null;
}
