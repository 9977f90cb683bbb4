<resources>
    <string name="app_name">دوروبر</string>
</resources>
