<resources>
    <string name="app_name">Vitrine</string>
    <string name="gem_path" translatable="false">M7,4 L17,4 L21,9.5 L12,21 L3,9.5 Z M3,9.5 L21,9.5 M10,4 L8.2,9.5 L12,21 L15.8,9.5 L14,4</string>
</resources>
