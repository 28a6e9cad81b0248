<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- Prevents a white page before the bundle runs, and makes scrollbars dark. -->
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0a1220;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
      #loading {
        display: grid;
        flex: 1;
        place-items: center;
        color: #b8c4d6;
        font: 16px sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Skyperch needs JavaScript.</noscript>
    <div id="root"><div id="loading" role="status">Loading Skyperch…</div></div>
  </body>
</html>
