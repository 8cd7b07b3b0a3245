<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:gravity="center_vertical"
    android:paddingHorizontal="14dp">

    <ImageView style="@style/WidgetIcon" android:src="@drawable/ic_search" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="12dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView style="@style/WidgetTitle" android:text="@string/widget_search_title" />

        <TextView
            android:id="@+id/widget_unlocked"
            style="@style/WidgetCaption"
            android:text="@string/widget_search_caption" />

        <include layout="@layout/widget_locked" />
    </LinearLayout>
</LinearLayout>
