<resources>
  <color name="primary">#7DBBEB</color>
  <color name="background">#0D141B</color>
</resources>
