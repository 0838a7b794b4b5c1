<resources>
  <string name="app_name">Recovery Tracker</string>
  <string name="notification_channel_name">Reminders and messages</string>
</resources>
