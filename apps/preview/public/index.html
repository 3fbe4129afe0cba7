<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Offline Mapper preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'Preview Inter';
        src: url('/generated/inter-400.ttf');
      }
      @font-face {
        font-family: 'Preview Inter';
        font-weight: 600;
        src: url('/generated/inter-600.ttf');
      }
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
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
