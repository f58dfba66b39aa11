<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="72"
  android:viewportHeight="72">
  <path
    android:fillColor="@color/brand"
    android:pathData="M17 0H55A17 17 0 0 1 72 17V55A17 17 0 0 1 55 72H17A17 17 0 0 1 0 55V17A17 17 0 0 1 17 0Z" />
  <path
    android:pathData="M56 36A20 20 0 1 1 44.5 17.9"
    android:strokeColor="#ACD3F1"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="6" />
  <path
    android:pathData="M26.5 35.5l8 8L55 21"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="6" />
</vector>
