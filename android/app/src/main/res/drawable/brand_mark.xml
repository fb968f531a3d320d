<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp" android:height="96dp" android:viewportWidth="64" android:viewportHeight="64">
  <path android:fillColor="#2563EB" android:pathData="M15,0h34a15,15 0 0 1 15,15v34a15,15 0 0 1 -15,15h-34a15,15 0 0 1 -15,-15v-34a15,15 0 0 1 15,-15z" />
  <path android:fillColor="#FFFFFF" android:pathData="M19,12h26a3,3 0 0 1 3,3v34a3,3 0 0 1 -3,3h-26a3,3 0 0 1 -3,-3v-34a3,3 0 0 1 3,-3z" />
  <path android:strokeColor="#2563EB" android:strokeWidth="1.6" android:pathData="M23,12v40M16,20h7M16,28h7M16,36h7M16,44h7" />
  <path android:strokeColor="#2563EB" android:strokeWidth="3.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M29,32.5l4.5,4.5l8.5,-10" />
</vector>
