<resources>
  <color name="background">#101715</color>
  <color name="primary">#6FD0B8</color>
</resources>
