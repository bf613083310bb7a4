<resources>
    <string name="app_name">ThirdHalf</string>
</resources>
