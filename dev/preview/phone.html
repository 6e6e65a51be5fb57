<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Tableleaf</title>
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
            * {
                scrollbar-width: none;
            }
            input,
            textarea {
                outline: none;
            }
        </style>
    </head>
    <body>
        <main id="root"></main>
        <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
    </body>
</html>
