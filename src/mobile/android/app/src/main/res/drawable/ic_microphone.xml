<!-- Lucide "mic", ISC license. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,19 v3 M19,10 v2 a7,7 0 0 1 -14,0 v-2 M9,5 a3,3 0 0 1 6,0 v7 a3,3 0 0 1 -6,0 z"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
