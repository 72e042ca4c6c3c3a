<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hoverline</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #7c8796;
      }
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
      }
      @media (min-width: 500px) {
        iframe {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          box-shadow: 0 16px 48px #0e1a2b66;
        }
      }
    </style>
  </head>
  <body>
    <!-- The frame gives the app a phone-sized window. app.html alone fills the browser. -->
    <iframe title="Hoverline"></iframe>
    <script>
      document.querySelector('iframe').src = `app.html${location.search}`;
    </script>
  </body>
</html>
