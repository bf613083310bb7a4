<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="58"
    android:viewportHeight="58">
    <group android:translateX="11" android:translateY="11">
        <path
            android:fillColor="#111111"
            android:pathData="M6 10.5a7.5 7.5 0 0 1 0 15ZM14.4 10.5a7.5 7.5 0 0 1 0 15Z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M23.5 11.3a6.7 6.7 0 0 1 0 13.4Z"
            android:strokeColor="#111111"
            android:strokeWidth="1.5" />
    </group>
</vector>
