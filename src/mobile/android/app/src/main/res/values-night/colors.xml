<resources>
    <color name="background">#0C0E18</color>
    <color name="surface">#171A28</color>
    <color name="text_primary">#F2F3F9</color>
    <color name="text_secondary">#9FA6BC</color>
    <color name="primary">#97A0FF</color>
    <color name="primary_subtle">#23284D</color>
</resources>
