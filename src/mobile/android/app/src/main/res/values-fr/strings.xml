<resources>
    <string name="keyboard_mode">Mode clavier</string>
    <string name="microphone_channel_name">Micro en cours d’utilisation</string>
    <string name="text_selection_label">Traduire hors ligne</string>
    <string name="tile_storage_error">Libérez de l’espace de stockage, puis réessayez.</string>

    <string name="widget_locked">Débloquer avec l’Accès complet</string>
    <string name="widget_dictate_title">Dicter</string>
    <string name="widget_dictate_caption">Touchez et parlez</string>
    <string name="widget_dictate_description">Lancez une dictée d’un seul geste.</string>
    <string name="widget_keyboard_mode_caption">Activer le micro</string>
    <string name="widget_keyboard_mode_description">Préparez le micro pour dicter dans toutes vos applis.</string>
    <string name="widget_word_chart_title">Mots dictés</string>
    <string name="widget_word_chart_today">Aujourd’hui</string>
    <string name="widget_word_chart_description">Voyez combien de mots vous avez dictés ces sept derniers jours.</string>
    <string name="widget_search_title">Chercher dans l’historique</string>
    <string name="widget_search_caption">Dictées et réunions</string>
    <string name="widget_search_description">Retrouvez ce que vous avez dit.</string>
    <plurals name="word_count">
        <item quantity="one">%,d mot</item>
        <item quantity="many">%,d de mots</item>
        <item quantity="other">%,d mots</item>
    </plurals>
</resources>
