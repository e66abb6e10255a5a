<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta
      name="description"
      content="Learn to type Taiwan Mandarin with Zhuyin, from symbols to sentences. Works offline, with no account."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FBF7F0" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#16191C" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      /* react-native-web expects a full-height root, and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background-color: #fbf7f0;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #16191c;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Zhuyin Typing Tutor.</noscript>
    <div id="root"></div>
  </body>
</html>
