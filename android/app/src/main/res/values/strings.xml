<resources>
    <string name="app_name">Torchside</string>
</resources>
