<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Stepmark: phone and tablet</title>
    <style>
      body {
        display: grid;
        place-content: center;
        height: 100vh;
        margin: 0;
        overflow: hidden;
        background: #c9d1dc;
        color: #0e141b;
        font:
          600 15px system-ui,
          sans-serif;
      }
      main {
        display: flex;
        align-items: center;
        gap: 32px;
        width: max-content;
        padding: 24px;
      }
      figure {
        margin: 0;
      }
      iframe {
        display: block;
        margin-top: 10px;
        border: 10px solid #0e141b;
        border-radius: 32px;
        background: #f1f4f8;
      }
    </style>
  </head>
  <body>
    <main>
      <figure>
        <figcaption>Phone</figcaption>
        <iframe title="Phone" data-subdomain="phone" width="390" height="844"></iframe>
      </figure>
      <figure>
        <figcaption>Tablet</figcaption>
        <iframe title="Tablet" data-subdomain="tablet" width="1180" height="820"></iframe>
      </figure>
    </main>
    <script>
      // Each subdomain is its own origin, so each frame has its own sign-in. They share this page's
      // site, because a browser that blocks third-party cookies denies storage to any other frame.
      const SITE_HOSTNAME = 'stepmark.localhost'
      if (location.hostname === SITE_HOSTNAME) {
        for (const frame of document.querySelectorAll('iframe')) {
          frame.allow = 'autoplay; camera; clipboard-write; display-capture; microphone'
          frame.src = `http://${frame.dataset.subdomain}.${location.host}/`
        }
      } else {
        location.replace(`http://${SITE_HOSTNAME}:${location.port}${location.pathname}`)
      }

      const main = document.querySelector('main')
      const { offsetWidth, offsetHeight } = main
      function fitToWindow() {
        main.style.scale = Math.min(1, innerWidth / offsetWidth, innerHeight / offsetHeight)
      }
      addEventListener('resize', fitToWindow)
      fitToWindow()
    </script>
  </body>
</html>
