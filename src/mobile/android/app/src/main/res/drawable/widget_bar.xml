<!-- The drawable's level sets the height. -->
<scale xmlns:android="http://schemas.android.com/apk/res/android"
    android:scaleGravity="bottom|fill_horizontal"
    android:scaleHeight="100%">
    <shape>
        <solid android:color="@color/primary" />
        <corners android:radius="5dp" />
    </shape>
</scale>
