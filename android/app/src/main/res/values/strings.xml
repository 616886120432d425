<resources>
    <string name="app_name">Castmark</string>
</resources>
