<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Tickwell preview</title>
    <link rel="icon" href="data:," />
    <style>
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
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // "?release" loads the production build, and "?apiUrl=..." names another server.
      const isRelease = new URLSearchParams(location.search).has('release');
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&dev=${!isRelease}&minify=${isRelease}`;
      document.body.append(script);
    </script>
  </body>
</html>
