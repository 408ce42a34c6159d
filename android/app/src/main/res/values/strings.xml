<resources>
    <string name="app_name">Caromline</string>
</resources>
