<resources>
    <string name="app_name">Tableleaf</string>
</resources>
