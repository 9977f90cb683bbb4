<gradient xmlns:android="http://schemas.android.com/apk/res/android"
    android:type="linear"
    android:startColor="#007AFF"
    android:startX="18"
    android:startY="18"
    android:endColor="#5856D6"
    android:endX="90"
    android:endY="90" />
