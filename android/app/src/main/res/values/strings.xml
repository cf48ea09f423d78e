<resources>
    <string name="app_name">Wayword</string>
</resources>
