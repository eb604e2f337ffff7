<resources>
    <string name="app_name">Tammeni</string>
</resources>
