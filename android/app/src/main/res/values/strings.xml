<resources>
    <string name="app_name">Fourleaf</string>
</resources>
