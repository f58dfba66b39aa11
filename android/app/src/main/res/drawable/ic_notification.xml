<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="52"
  android:viewportHeight="52">
  <group android:translateX="-10" android:translateY="-10">
    <path
      android:pathData="M56 36A20 20 0 1 1 44.5 17.9"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="6" />
    <path
      android:pathData="M26.5 35.5l8 8L55 21"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="6" />
  </group>
</vector>
