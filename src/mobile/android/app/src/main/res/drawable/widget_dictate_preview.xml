<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:width="140dp" android:height="140dp" android:drawable="@drawable/widget_background" android:gravity="fill" />
    <item android:width="96dp" android:height="96dp" android:drawable="@drawable/widget_orb" android:gravity="center" />
</layer-list>
