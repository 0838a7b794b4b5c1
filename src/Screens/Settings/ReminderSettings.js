export function ReminderSettings() {
  return null;
}
