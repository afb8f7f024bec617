<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Hand-Me-Down</title>
    <meta name="description" content="Give away and find children’s things near you, free." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FFFAF3" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#131A19" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <script src="/register-sw.js" defer></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fffaf3;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app has drawn something. */
      #root:empty {
        background: url('/icons/192.png') center / 96px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #131a19;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Hand-Me-Down needs JavaScript. Please turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
