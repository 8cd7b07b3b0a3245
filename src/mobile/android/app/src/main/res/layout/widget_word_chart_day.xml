<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="1"
    android:gravity="center"
    android:orientation="vertical"
    android:paddingHorizontal="3dp">

    <ImageView
        android:id="@+id/widget_day_bar"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:background="@drawable/widget_bar_background"
        android:scaleType="fitXY"
        android:src="@drawable/widget_bar" />

    <TextView
        android:id="@+id/widget_day_label"
        style="@style/WidgetCaption"
        android:layout_marginTop="4dp"
        android:importantForAccessibility="no"
        android:textSize="11sp" />
</LinearLayout>
