<!doctype html>
<!--
  The page that `npm run dev` serves. It omits the optional body tags, because Expo CLI would
  insert the phone entry (index.ts) before the closing one.
-->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Skimdrop</title>
    <link rel="icon" href="/favicon.ico" />
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background: #111113;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
    </style>
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  </head>
  <div id="root"></div>
</html>
