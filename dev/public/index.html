<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Skimdrop</title>
  </head>
  <body style="margin: 0; overflow: hidden; background: #111113">
    <div id="root" style="display: flex; height: 100dvh"></div>
  </body>
</html>
