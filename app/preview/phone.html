<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Workout Partner</title>
    <link rel="icon" href="../src/assets/mark.svg" />
    <link rel="stylesheet" href="./phone.css" />
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="./phone.ts"></script>
  </body>
</html>
