<resources>
  <color name="background">#F7F5F0</color>
  <color name="primary">#17695A</color>
  <color name="icon_background">#17695A</color>
</resources>
