<resources>
    <string name="app_name">Vitrine</string>
</resources>
