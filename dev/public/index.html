<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dozen</title>
    <link rel="icon" href="/favicon.png" />
  </head>
  <body>
    <main id="root"></main>
    <div id="announcer" role="status"></div>
  </body>
</html>
