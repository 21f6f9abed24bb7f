<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #120905;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A switch is drawn 20 high, but answers to a whole thumb. */
      input[role='switch'] {
        top: 50%;
        left: 50%;
        width: 52px;
        height: 44px;
        transform: translate(-50%, -50%);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
