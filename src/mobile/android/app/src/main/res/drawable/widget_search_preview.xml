<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:width="200dp" android:height="64dp" android:drawable="@drawable/widget_background" android:gravity="fill" />
    <item android:width="32dp" android:height="32dp" android:drawable="@drawable/ic_search" android:gravity="center" />
</layer-list>
