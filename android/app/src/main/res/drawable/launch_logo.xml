<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="@color/text_primary" android:pathData="M29.6,51.5h1.9v5h-1.9zM34.1,47.5h1.9v13h-1.9zM38.6,41.5h1.9v25h-1.9zM43.1,38h1.9v32h-1.9zM47.6,46h1.9v16h-1.9zM52.1,43h1.9v22h-1.9zM56.6,50h1.9v8h-1.9zM63.7,46.7a2.1,2.1 0 1 1 0,4.2a2.1,2.1 0 1 1 0,-4.2zM63.7,57.1a2.1,2.1 0 1 1 0,4.2a2.1,2.1 0 1 1 0,-4.2zM68.2,35h1.3v38h-1.3zM71.7,35h4.4v38h-4.4z" />
</vector>
