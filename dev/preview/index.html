<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Castmark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <link rel="stylesheet" href="./controls.css" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="controls" aria-label="Preview controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
