<resources>
    <string name="app_name">Hoverline</string>
</resources>
