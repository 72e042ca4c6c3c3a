<resources>
    <color name="app_background">#F2F4F7</color>
    <color name="app_primary">#0B5FD0</color>
</resources>
