<resources>
    <color name="background">#F7F8FC</color>
    <color name="surface">#FFFFFF</color>
    <color name="text_primary">#131726</color>
    <color name="text_secondary">#5A6278</color>
    <color name="primary">#4350DD</color>
    <color name="primary_subtle">#E8EAFF</color>
</resources>
