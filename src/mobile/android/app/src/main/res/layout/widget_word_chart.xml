<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="14dp">

    <TextView
        style="@style/WidgetCaption"
        android:layout_width="match_parent"
        android:text="@string/widget_word_chart_today" />

    <FrameLayout android:layout_width="match_parent" android:layout_height="wrap_content">
        <TextView
            android:id="@+id/widget_unlocked"
            style="@style/WidgetTitle"
            android:textFontWeight="700"
            android:textSize="22sp" />

        <include layout="@layout/widget_locked" />
    </FrameLayout>

    <LinearLayout
        android:id="@+id/widget_days"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_marginTop="8dp"
        android:layout_weight="1"
        android:orientation="horizontal" />
</LinearLayout>
