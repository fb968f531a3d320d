<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>あおとじ (development)</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        height: 100dvh;
        display: flex;
        gap: 48px;
        align-items: center;
        justify-content: center;
        background: #cbd5e1;
        color: #0f172a;
        font:
          14px/1.6 system-ui,
          sans-serif;
      }
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
        background: #f8fafc;
      }
      aside {
        display: none;
        width: 300px;
      }
      dt {
        margin-top: 12px;
      }
      dd {
        margin: 0;
        color: #334155;
      }
      code {
        padding: 2px 6px;
        border-radius: 6px;
        background: #f1f5f9;
        user-select: all;
      }
      @media (min-width: 780px) {
        iframe {
          width: 390px;
          height: min(844px, 100dvh - 32px);
          border-radius: 28px;
          box-shadow: 0 20px 50px #0f172a33;
        }
        aside {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="/app.html" title="Aotoji" allow="camera; clipboard-write"></iframe>
    <aside></aside>
    <script type="module" src="./frame.tsx"></script>
  </body>
</html>
