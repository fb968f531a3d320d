<resources>
  <string name="app_name">Aotoji</string>
</resources>