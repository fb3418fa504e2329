<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }

      /* Every finger is a note, so none may scroll, zoom, select or call up a menu. */
      html,
      body {
        background: #050508;
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: none;
        -webkit-tap-highlight-color: transparent;
        -webkit-text-size-adjust: 100%;
        -webkit-touch-callout: none;
        -webkit-user-select: none;
        user-select: none;
      }

      #root {
        display: flex;
      }

      input,
      textarea {
        -webkit-touch-callout: default;
        -webkit-user-select: text;
        user-select: text;
      }
    </style>
    <script>
      addEventListener('contextmenu', (event) => {
        if (!event.target.closest('input, textarea')) event.preventDefault();
      });
      // Safari's own pinch event, which touch-action does not stop on an iPad.
      addEventListener('gesturestart', (event) => event.preventDefault());
    </script>
  </head>
  <body>
    <noscript>Quartal needs JavaScript to make sound.</noscript>
    <div id="root"></div>
  </body>
</html>
