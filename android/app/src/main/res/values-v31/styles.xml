<resources>
  <!-- From Android 12 the system draws the splash itself. -->
  <style name="SplashTheme" parent="AppTheme">
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_logo</item>
    <item name="android:windowSplashScreenBackground">@color/background</item>
  </style>
</resources>
