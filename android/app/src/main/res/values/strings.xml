<resources>
    <string name="app_name">Fourleaf</string>
    <string name="panic_shortcut_label">Panic help</string>
    <string name="panic_url" translatable="false">fourleaf://panic</string>
</resources>
