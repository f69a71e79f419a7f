<resources>
    <string name="app_name">Giusto</string>
</resources>
