<!doctype html>
<html lang="zh-Hant-TW">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Zhenhao 診好找</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/panel/panel.css" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" lang="en" aria-label="Dev panel"></aside>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
