<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; media-src 'self' blob: data:; connect-src 'self' blob: data:; object-src 'none'; base-uri 'none'; form-action 'none'">
    <meta http-equiv="x-dns-prefetch-control" content="off">
    <meta name="referrer" content="no-referrer">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <title>Offline Folder Organizer</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; overscroll-behavior: none; }
      #root { display: flex; }
      :focus-visible { outline: 2px solid #323232; outline-offset: -2px; }
      [role=menuitem]:focus-visible { outline-color: #ffffff; }
      input:focus-visible, textarea:focus-visible, [tabindex="-1"]:focus-visible { outline: none; }
      textarea[data-grows] { field-sizing: content; }
      /* As flex items, all rows are laid out again when one changes. As layers, each part of each is painted and hit-tested apart. */
      [data-plain-rows], [data-plain-rows] > * { display: block; }
      [data-plain-rows] > * > * * { position: static; z-index: auto; }
      input[type=range] { appearance: none; background: linear-gradient(to right, currentColor var(--played), var(--rest) 0) center / 100% 4px no-repeat; }
      input[type=range]::-webkit-slider-thumb { appearance: none; width: 14px; height: 14px; border-radius: 50%; color: inherit; background: currentColor; }
      input[type=range]::-webkit-slider-container, input[type=range]::-webkit-slider-runnable-track { color: inherit; }
      input[type=range]:focus-visible { outline: 2px solid #323232; }
    </style>
  </head>
  <body>
    <noscript>Offline Folder Organizer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
