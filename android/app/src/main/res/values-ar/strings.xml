<resources>
    <string name="app_name">طمّني</string>
</resources>
