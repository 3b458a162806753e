<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
        <meta
            name="theme-color"
            media="(prefers-color-scheme: light)"
            content="#ffffff"
        />
        <meta
            name="theme-color"
            media="(prefers-color-scheme: dark)"
            content="#1a1a1a"
        />
        <title>%WEB_TITLE%</title>
        <link
            rel="manifest"
            href="/manifest.json"
        />
        <link
            rel="apple-touch-icon"
            href="/icons/maskable-512.png"
        />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #f5f6f8;
            }
            #root {
                display: flex;
            }
            @media (prefers-color-scheme: dark) {
                body {
                    background: #0d0d0d;
                }
            }
        </style>
        <script
            defer
            src="/enable-offline-start.js"
        ></script>
    </head>
    <body>
        <noscript>Fernday needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
