<resources>
    <string name="app_name">Zhenhao</string>
</resources>
