<!-- The icon for Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="-14" android:translateY="-14">
        <path android:fillColor="@color/icon_gradient" android:pathData="@string/tile_path" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/pin_path" />
    </group>
</vector>
