export function NotificationTaps() {
  return null;
}
