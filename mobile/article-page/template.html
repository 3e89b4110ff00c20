<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; img-src https: http: data:; media-src https: http:; font-src data:; style-src 'unsafe-inline'; script-src SCRIPT_HASH; base-uri 'none'; form-action 'none'"
    />
    <title>Fanari</title>
    <!-- ArticleReader supplies the custom properties: the theme's colours and the text scale. -->
    <style>
      * {
        box-sizing: border-box;
        margin: 0;
        -webkit-tap-highlight-color: transparent;
      }
      [hidden] {
        display: none !important;
      }
      html {
        background: var(--background);
        font-size: calc(17px * var(--textScale));
        -webkit-text-size-adjust: 100%;
      }
      body {
        max-width: 720px;
        margin: 0 auto;
        padding: 0 20px calc(24px + var(--bottomInset));
        color: var(--foreground);
        font-family: Geologica, sans-serif;
        line-height: 1.65;
        overflow-wrap: break-word;
      }
      h1,
      h2,
      h3,
      h4,
      h5,
      h6 {
        line-height: 1.25;
        letter-spacing: -0.01em;
      }
      a {
        color: var(--primaryText);
        text-underline-offset: 3px;
      }
      a:active,
      button:active {
        opacity: 0.6;
      }

      .hero {
        display: block;
        width: 100%;
        aspect-ratio: 16 / 10;
        margin-bottom: 16px;
        border-radius: 24px;
        background: var(--muted);
        object-fit: cover;
      }
      .badges {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin-bottom: 12px;
      }
      .badge {
        padding: 5px 10px;
        border-radius: 99px;
        background: var(--primaryTint);
        color: var(--primaryText);
        font-size: 0.65rem;
        font-weight: 700;
        line-height: 1.3;
      }
      .badge.breaking {
        background: var(--dangerSolid);
        color: var(--white);
      }
      .headline {
        font-size: min(1.65rem, 14px + 0.82rem, 10vw);
        line-height: 1.2;
      }
      .byline {
        margin: 12px 0 14px;
        padding-bottom: 12px;
        border-bottom: 1px solid var(--border);
        color: var(--secondary);
        font-size: 0.765rem;
      }
      .byline span {
        white-space: nowrap;
      }
      .byline strong {
        color: var(--foreground);
      }

      #story :is(p, ul, ol, dl, pre) {
        margin-bottom: 0.75em;
      }
      #story :is(figure, blockquote, table, hr) {
        margin: 1.2em 0;
      }
      #story :is(h1, h2, h3, h4, h5, h6) {
        margin: 1.2em 0 0.5em;
        font-size: 1.06rem;
      }
      #story :is(h1, h2) {
        font-size: 1.24rem;
      }
      #story :is(ul, ol) {
        padding-left: 1.4em;
      }
      #story :is(img, video) {
        display: block;
        max-width: 100%;
        height: auto;
        margin: 0.4em auto;
        border-radius: 16px;
      }
      audio {
        width: 100%;
      }
      li::marker {
        color: var(--primaryText);
      }
      figcaption,
      caption,
      cite {
        color: var(--secondary);
        font-size: 0.765rem;
        font-style: normal;
        line-height: 1.4;
        text-align: left;
      }
      blockquote {
        padding-left: 16px;
        border-left: 3px solid var(--primaryText);
        font-size: 1.06rem;
      }
      hr {
        border: 0;
        border-top: 1px solid var(--border);
      }
      table,
      pre {
        display: block;
        overflow-x: auto;
        font-size: 0.85rem;
      }
      table {
        border-collapse: collapse;
        line-height: 1.4;
        font-variant-numeric: tabular-nums;
      }
      /* The excess width makes a narrow table fill the column. A wide one scrolls. */
      th,
      td {
        width: 100vw;
        padding: 10px 12px;
        border-bottom: 1px solid var(--border);
        text-align: left;
      }
      th {
        background: var(--muted);
      }

      .website {
        display: flex;
        align-items: center;
        justify-content: center;
        min-height: 48px;
        margin-top: 20px;
        padding: 8px 20px;
        border-radius: 99px;
        background: var(--primaryTint);
        font-size: 0.88rem;
        font-weight: 700;
        line-height: 1.3;
        text-align: center;
        text-decoration: none;
      }
      #related h2 {
        margin-top: 28px;
        font-size: 1.06rem;
      }
      .card {
        display: flex;
        gap: 12px;
        width: 100%;
        margin-top: 12px;
        padding: 14px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: var(--card);
        color: inherit;
        font: inherit;
        text-align: left;
      }
      .card-text {
        display: flex;
        flex: 1;
        flex-direction: column;
        align-self: stretch;
        justify-content: space-between;
        gap: 8px;
        min-width: 0;
      }
      .card-title {
        font-size: 0.94rem;
        font-weight: 700;
        line-height: 1.32;
      }
      .card-details {
        color: var(--secondary);
        font-size: 0.765rem;
        line-height: 1.4;
      }
      .card-details strong:not(:empty) {
        margin-right: 4px;
        color: var(--primaryText);
        font-size: 0.65rem;
        letter-spacing: 0.06em;
      }
      .card-image {
        flex: none;
        width: 84px;
        height: 84px;
        border-radius: 16px;
        background: var(--muted);
        object-fit: cover;
      }
    </style>
  </head>
  <body>
    <article>
      <div id="hero"></div>
      <header id="heading"></header>
      <div id="story"></div>
      <footer id="source"></footer>
    </article>
    <section id="related"></section>

    <!-- script -->
  </body>
</html>
