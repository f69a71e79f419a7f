<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/has_light_background</item>
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/text_primary</item>
        <!-- Fields draw their own underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowLightStatusBar">@bool/has_light_background</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
