<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/background" />
  <item>
    <bitmap android:gravity="center" android:src="@drawable/splash_logo" />
  </item>
</layer-list>
