<?xml version="1.0" encoding="utf-8"?>
<!-- The gem of assets/icon.svg, scaled to the adaptive icon's visible 72 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="@string/gem_path"
            android:strokeColor="@color/icon_foreground"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
