<!-- A 96 dp logo in the 288 dp canvas of the system splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="54" android:translateY="54">
        <path android:fillColor="@color/icon_gradient" android:pathData="@string/tile_path" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/pin_path" />
    </group>
</vector>
