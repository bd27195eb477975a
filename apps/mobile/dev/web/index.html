<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <title>Save Search</title>
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bars" aria-hidden="true">
      <svg width="50" height="12" viewBox="0 0 50 12" fill="currentColor" stroke="currentColor">
        <path d="M2 10.5v-2M6.5 10.5v-4M11 10.5V4M15.5 10.5v-9" stroke-width="3" stroke-linecap="round" />
        <rect x="24.5" y="0.5" width="22" height="11" rx="3.5" fill="none" opacity="0.5" />
        <rect x="27" y="3" width="17" height="6" rx="1.5" />
        <path d="M48.5 4v4" opacity="0.5" />
      </svg>
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
