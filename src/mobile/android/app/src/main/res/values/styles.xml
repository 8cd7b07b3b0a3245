<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/primary</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <style name="WidgetRoot" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
    </style>

    <style name="WidgetIcon" parent="">
        <item name="android:layout_width">40dp</item>
        <item name="android:layout_height">40dp</item>
        <item name="android:background">@drawable/widget_icon_background</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:padding">9dp</item>
    </style>

    <style name="WidgetCaption" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetTitle" parent="@style/WidgetCaption">
        <item name="android:textColor">@color/text_primary</item>
        <item name="android:textFontWeight">600</item>
        <item name="android:textSize">17sp</item>
    </style>
</resources>
