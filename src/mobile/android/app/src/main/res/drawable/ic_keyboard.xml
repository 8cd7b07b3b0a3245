<!-- Lucide "keyboard", ISC license. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M6,8 h0.01 M10,8 h0.01 M14,8 h0.01 M18,8 h0.01 M8,12 h0.01 M12,12 h0.01 M16,12 h0.01 M7,16 h10 M4,4 h16 a2,2 0 0 1 2,2 v12 a2,2 0 0 1 -2,2 h-16 a2,2 0 0 1 -2,-2 v-12 a2,2 0 0 1 2,-2 z"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
