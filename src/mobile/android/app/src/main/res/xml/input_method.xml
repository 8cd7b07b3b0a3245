<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="app.orbquill.MainActivity"
    android:supportsSwitchingToNextInputMethod="true">
    <subtype
        android:imeSubtypeLocale="en"
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/keyboard_subtype_label"
        android:languageTag="en"
        android:subtypeId="1" />
    <subtype
        android:imeSubtypeLocale="fr"
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/keyboard_subtype_label"
        android:languageTag="fr"
        android:subtypeId="2" />
    <subtype
        android:imeSubtypeLocale="de"
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/keyboard_subtype_label"
        android:languageTag="de"
        android:subtypeId="3" />
    <subtype
        android:imeSubtypeLocale="es"
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/keyboard_subtype_label"
        android:languageTag="es"
        android:subtypeId="4" />
</input-method>
