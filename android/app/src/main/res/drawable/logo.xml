<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon.svg on a circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <path
        android:fillColor="@color/icon_background"
        android:pathData="M0,16 A16,16 0 1,1 32,16 A16,16 0 1,1 0,16 Z" />
    <group android:translateX="4" android:translateY="4">
        <path
            android:pathData="@string/gem_path"
            android:strokeColor="@color/icon_foreground"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
