<!doctype html>
<html lang="{{.Locale}}" dir="{{.Direction}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{template "title"}}</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        margin: 0;
        background: light-dark(#ffffff, #0e1b1c);
        color: light-dark(#14302f, #e8f2f1);
        font:
          1.0625rem/1.75 system-ui,
          sans-serif;
      }
      header {
        background: #0a7476;
        color: #ffffff;
      }
      nav,
      main {
        max-width: 42rem;
        margin: 0 auto;
        padding: 0.5rem 1.25rem;
      }
      nav {
        display: flex;
        align-items: center;
        justify-content: space-between;
      }
      nav strong {
        font-size: 1.375rem;
      }
      nav a {
        padding: 0.5rem 0;
        color: inherit;
      }
      main {
        padding-bottom: 3rem;
      }
      main a,
      h2 {
        color: light-dark(#0a7476, #5fd0cf);
      }
      h1 {
        font-size: 1.625rem;
        line-height: 1.4;
      }
      h2 {
        margin: 2rem 0 0.25rem;
        font-size: 1.1875rem;
      }
      li {
        margin: 0.375rem 0;
      }
    </style>
  </head>
  <body>
    <header>
      <nav>
        {{if eq .Locale "ar"}}
        <strong>طمّني</strong>
        <a href="?locale=en" lang="en">English</a>
        {{else}}
        <strong>Tammeni</strong>
        <a href="?locale=ar" lang="ar">العربية</a>
        {{end}}
      </nav>
    </header>
    <main>
      <h1>{{template "title"}}</h1>
      {{template "content" .}} {{with .SupportEmail}}
      <h2>{{if eq $.Locale "ar"}}تواصل معنا{{else}}Contact us{{end}}</h2>
      <p><a href="mailto:{{.}}" dir="ltr">{{.}}</a></p>
      {{end}}
    </main>
  </body>
</html>
