<!doctype html>
<html lang="zh-Hant-TW">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:; style-src 'self' file:; worker-src blob:; child-src blob:; img-src data:; base-uri 'none'; form-action 'none'" />
    <title>Zhenhao</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="main.css" />
  </head>
  <body>
    <div id="map"></div>
    <small id="credit"></small>
    <script src="main.js"></script>
  </body>
</html>
