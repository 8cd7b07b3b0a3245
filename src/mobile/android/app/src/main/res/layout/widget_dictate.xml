<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="12dp">

    <ImageView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_orb" />

    <TextView style="@style/WidgetTitle" android:text="@string/widget_dictate_title" />

    <TextView
        android:id="@+id/widget_unlocked"
        style="@style/WidgetCaption"
        android:text="@string/widget_dictate_caption" />

    <include layout="@layout/widget_locked" />
</LinearLayout>
