<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Signal Caller</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
      }
      /* A phone-sized column, also in a wide window. */
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }
      /* A browser centers the text in a button; a phone does not. */
      button {
        text-align: start;
      }
      /* A phone's text input has no focus ring and no minimum width. */
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      /* react-native-web ignores `thumbColor` on a switch that is on. */
      div:has(+ input[role="switch"]) {
        background-color: white !important;
      }
      /* The native drawer takes its closed content out of the focus order; the web one does not. */
      [role="navigation"][aria-hidden="true"] {
        visibility: hidden;
        transition: visibility 0s 0.3s;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
