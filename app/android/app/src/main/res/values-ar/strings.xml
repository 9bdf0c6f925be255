<resources>
    <string name="app_name">سهرة</string>
</resources>
