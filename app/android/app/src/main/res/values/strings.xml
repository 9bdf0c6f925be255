<resources>
    <string name="app_name">Sahra</string>
</resources>
