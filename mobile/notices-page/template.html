<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no" />
    <title>Fanari</title>
    <!-- NoticesScreen supplies the custom properties: the theme's colours and the text scale. -->
    <style>
      html {
        background: var(--background);
        color: var(--foreground);
        font: calc(14px * var(--textScale, 1)) / 1.5 Geologica;
        overflow-wrap: anywhere;
        -webkit-text-size-adjust: none;
      }
      body {
        margin: 0 20px calc(20px + var(--bottomInset, 0px));
      }
      main {
        background: var(--card);
        border: 1px solid var(--border);
        border-radius: 24px;
      }
      details + details {
        border-top: 1px solid var(--border);
      }
      summary {
        padding: 14px 16px;
      }
      summary::marker {
        color: var(--primaryText);
      }
      p {
        margin: 0 16px 14px;
        color: var(--secondary);
        font-size: 0.9rem;
      }
    </style>
  </head>
  <body>
    <main><!-- notices --></main>
    <!-- script -->
  </body>
</html>
