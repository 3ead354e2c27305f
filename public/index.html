<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#f2f2f7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111113" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* A swipe that runs off the canvas must not reload the page or go back, nor a double tap zoom it. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        background: #f2f2f7;
      }
      #root {
        display: flex;
      }
      * {
        -webkit-tap-highlight-color: transparent;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #111113;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
