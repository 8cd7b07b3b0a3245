<resources>
    <string name="app_name" translatable="false">Orbquill</string>
    <!-- Android replaces the placeholder with the name of the subtype's language. -->
    <string name="keyboard_subtype_label" translatable="false">%s</string>
    <string name="keyboard_mode">Keyboard Mode</string>
    <string name="microphone_channel_name">Microphone in use</string>
    <string name="text_selection_label">Translate offline</string>
    <string name="tile_storage_error">Free up some storage, then try again.</string>

    <string name="widget_locked">Unlock with Full Access</string>
    <string name="widget_dictate_title">Dictate</string>
    <string name="widget_dictate_caption">Tap and speak</string>
    <string name="widget_dictate_description">Start a dictation with one tap.</string>
    <string name="widget_keyboard_mode_caption">Turn on the microphone</string>
    <string name="widget_keyboard_mode_description">Get the microphone ready to dictate in any app.</string>
    <string name="widget_word_chart_title">Word activity</string>
    <string name="widget_word_chart_today">Today</string>
    <string name="widget_word_chart_description">See how many words you dictated in the last seven days.</string>
    <string name="widget_search_title">Search history</string>
    <string name="widget_search_caption">Dictations and meetings</string>
    <string name="widget_search_description">Find something you said.</string>
    <plurals name="word_count">
        <item quantity="one">%,d word</item>
        <item quantity="other">%,d words</item>
    </plurals>
</resources>
