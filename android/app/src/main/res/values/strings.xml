<resources>
    <string name="app_name">Tickwell</string>
</resources>
