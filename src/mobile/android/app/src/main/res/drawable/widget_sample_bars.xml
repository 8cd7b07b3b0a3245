<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="136dp"
    android:height="80dp"
    android:viewportWidth="136"
    android:viewportHeight="80">
    <path
        android:pathData="M8,73 v-22 M28,73 v-40 M48,73 v-12 M68,73 v-52 M88,73 v-34 M108,73 v-26 M128,73 v-66"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeWidth="13" />
</vector>
