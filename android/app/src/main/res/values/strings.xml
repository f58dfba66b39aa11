<resources>
  <string name="app_name">Shiftproof</string>
</resources>