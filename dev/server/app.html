<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Beamdeck</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/tailwind.css" />
    <link rel="stylesheet" href="/preview/inter/index.css" />
    <style>
      /* Close to the phones' system fonts, and the same on every computer. */
      #app * {
        font-family: 'Inter Variable', sans-serif;
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0d0d1a;
      }
      #app {
        display: flex;
        user-select: none;
      }
      /* Outside the viewport. It is used only when this page is not inside the preview. */
      #external-display {
        position: fixed;
        top: 0;
        left: 200vw;
        width: 480px;
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <div id="external-display"></div>
    <script src="/preview/canvaskit/canvaskit.js"></script>
    <script>
      // react-native-skia reads `CanvasKit` when it is first imported.
      CanvasKitInit({ locateFile: name => `/preview/canvaskit/${name}` }).then(
        canvasKit => {
          globalThis.CanvasKit = canvasKit;
          globalThis.global = globalThis;
          const script = document.createElement('script');
          script.src = '/dev/index.bundle?platform=web&dev=true';
          document.body.append(script);
        },
      );
    </script>
  </body>
</html>
