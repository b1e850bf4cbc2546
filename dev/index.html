<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="dark" />
    <title>Hearmark</title>
    <!-- Prevents a request for /favicon.ico before Sidebar adds the icon. -->
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
    <link rel="stylesheet" href="./desktop.css" />
  </head>
  <body>
    <main class="phone"><div id="app"></div></main>
    <aside id="sidebar"></aside>
    <dialog id="share-sheet" aria-label="Share sheet">
      On a phone, the share sheet opens with:
      <pre></pre>
      <form method="dialog"><button>Done</button></form>
    </dialog>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
