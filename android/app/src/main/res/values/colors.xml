<!-- The values of src/styles/colors.ts. -->
<resources>
  <color name="brand">#1C6CA9</color>
  <color name="primary">#1C6CA9</color>
  <color name="background">#F6F8FA</color>
</resources>
