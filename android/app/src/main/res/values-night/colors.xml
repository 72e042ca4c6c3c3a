<resources>
    <color name="app_background">#0A111C</color>
    <color name="app_primary">#6DB1FF</color>
</resources>
