<resources>
    <string name="app_name">診好找</string>
</resources>
