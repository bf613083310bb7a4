<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="28"
    android:viewportHeight="28">
    <group android:translateX="-4.5" android:translateY="-4">
        <path
            android:fillColor="#ffffff"
            android:pathData="M6 10.5a7.5 7.5 0 0 1 0 15ZM14.4 10.5a7.5 7.5 0 0 1 0 15Z" />
        <path
            android:pathData="M23.5 11.3a6.7 6.7 0 0 1 0 13.4Z"
            android:strokeColor="#ffffff"
            android:strokeWidth="1.5" />
    </group>
</vector>
