<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Play Billing merges it in for diagnostics. Purchases go through the Play Store app. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
