<resources>
  <string name="app_name">あおとじ</string>
</resources>
