<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:width="200dp" android:height="140dp" android:drawable="@drawable/widget_background" android:gravity="fill" />
    <item android:width="136dp" android:height="80dp" android:drawable="@drawable/widget_sample_bars" android:gravity="center" />
</layer-list>
