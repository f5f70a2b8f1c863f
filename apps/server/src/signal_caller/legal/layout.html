<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$title · Signal Caller</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 1.5rem 1.25rem 3rem;
        background: light-dark(#f6f5f1, #0f0e0b);
        color: light-dark(#12110d, #f9f8f6);
        font-family: system-ui, sans-serif;
        line-height: 1.55;
      }
      header,
      a {
        color: light-dark(#17783a, #4fd67c);
        font-weight: 600;
      }
      h1 {
        margin: 0.25rem 0 1rem;
        line-height: 1.2;
      }
      h2 {
        margin: 2rem 0 0;
        font-size: 1.15rem;
      }
      li {
        margin: 0.4rem 0;
      }
      nav {
        display: flex;
        flex-wrap: wrap;
        column-gap: 1.5rem;
        margin-top: 2.5rem;
        border-top: 1px solid light-dark(#e0ddd3, #322f27);
        line-height: 3rem;
      }
    </style>
  </head>
  <body>
    <header>Signal Caller</header>
    <main>
      <h1>$title</h1>
      $content
    </main>
    <nav>
      <a href="privacy">Privacy</a>
      <a href="terms">Terms</a>
      <a href="delete-account">Delete your account</a>
    </nav>
  </body>
</html>
