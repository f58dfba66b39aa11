<!doctype html>
<html lang="en">
  <title>Returning to Shiftproof</title>
  <p>Returning to Shiftproof…</p>
</html>
