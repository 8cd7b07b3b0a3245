<resources>
    <string name="app_name">Orbquill</string>
</resources>
