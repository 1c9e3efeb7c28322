<resources>
    <string name="app_name">Varco</string>
</resources>
