<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* Otherwise dragging a frame to the right goes back a page. */
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* Bold text asks for weight 700 for the sake of Chinese; Pretendard's bold is bold already. */
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      /* Chromium sorts the whole page into layers again whenever a transform changes, unless the
         element has an animation. This one never starts. */
      [data-gliding] {
        animation: glide 1s 1s paused;
      }
      @keyframes glide {
        to {
          transform: translateX(0);
        }
      }
      /* The theme's page colours, shown until the app has loaded. */
      html {
        background: #fafafa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #09090b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Turn on JavaScript to use this app.</p>
      <p lang="zh-Hant">請開啟 JavaScript 才能使用這個 App。</p>
      <p lang="zh-Hans">请启用 JavaScript 后再使用本应用。</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
