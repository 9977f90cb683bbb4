<resources>
    <string name="app_name">Dorobar</string>
</resources>
