<!doctype html>
<!-- A page of the preview's origin without the app, where tests change the closed device. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>The app is closed</title>
    <link rel="icon" href="data:," />
  </head>
</html>
