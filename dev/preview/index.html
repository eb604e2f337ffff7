<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Tammeni preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* A phone shows no scrollbar track, and no focus ring on a text field. */
      * {
        scrollbar-width: none;
      }

      input,
      textarea {
        outline: none;
      }

      /* A multiline field grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
