<resources>
    <string name="app_name">Third Half</string>
</resources>
