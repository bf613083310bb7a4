<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Third Half preview</title>
    <link rel="icon" href="{API_URL}/static/mark.svg" />
    <style>
      /* FONT_FACES */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        touch-action: pan-y;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* Yoga breaks a word that is wider than its parent, where CSS lets it overflow. */
      :where([dir='auto']) {
        min-width: 0;
        max-width: 100%;
      }
      dialog {
        width: 280px;
        border: 0;
        border-radius: 16px;
        font-family: system-ui, sans-serif;
        overflow-wrap: anywhere;
        white-space: pre-line;
      }
      dialog img {
        width: 100%;
      }
      dialog button {
        min-height: 44px;
        margin-right: 8px;
        padding: 0 16px;
      }
      .notification {
        position: fixed;
        top: 0;
        left: 30%;
        z-index: 10000;
        width: 40%;
      }
      .notification button {
        display: grid;
        width: 100%;
        padding: 1px 8px;
        border: 0;
        border-radius: 0 0 10px 10px;
        background: #222;
        color: #fff;
        font:
          10px/12px system-ui,
          sans-serif;
      }
      .notification button * {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="{API_URL}"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev={IS_DEV_BUNDLE}&minify=false"></script>
  </body>
</html>
