<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Carpool</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/share/index.css" />
    <script defer src="/share/index.js"></script>
  </head>
  <body class="bg-page text-ink">
    <noscript>This page needs JavaScript. Cette page a besoin de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
