<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Tableleaf preview</title>
        <link rel="icon" href="/assets/assets/brand/app-icon.png" />
        <style>
            body {
                margin: 0;
                background: #e4e2da;
                color: #16211c;
                font:
                    14px/1.4 Figtree-Regular,
                    sans-serif;
            }
            main {
                display: flex;
                flex-wrap: wrap;
                align-items: flex-start;
                justify-content: center;
                gap: 28px;
                padding: 24px;
            }
            h1 {
                margin: 0;
                font: 28px Fraunces-SemiBold;
            }
            h2 {
                margin: 0;
                color: #58645d;
                font: 12px Figtree-SemiBold;
                letter-spacing: 0.7px;
                text-transform: uppercase;
            }
            strong {
                font-family: Figtree-SemiBold;
                font-weight: normal;
            }
            small {
                display: block;
                color: #58645d;
                font-size: 12px;
            }
            .phone {
                border: 10px solid #16211c;
                border-radius: 48px;
                background: #16211c;
                box-shadow: 0 20px 50px #0004;
            }
            .column {
                display: grid;
                gap: 14px;
                width: 340px;
            }
            section {
                display: grid;
                gap: 8px;
                padding: 16px;
                border-radius: 18px;
                background: #fff;
            }
            .row {
                display: flex;
                flex-wrap: wrap;
                align-items: center;
                justify-content: space-between;
                gap: 6px;
            }
            .row > div {
                flex: 1;
            }
            .switches {
                display: grid;
                grid-template-columns: 1fr 1fr;
                gap: 6px;
            }
            .inbox {
                max-height: 560px;
                overflow-y: auto;
            }
            .message {
                padding: 8px 0;
                border-top: 1px solid #e2dfd4;
                overflow-wrap: anywhere;
                white-space: pre-line;
            }
            button {
                padding: 7px 12px;
                border: 0;
                border-radius: 10px;
                background: #e1eee6;
                color: #1d4d3a;
                font: 13px Figtree-SemiBold;
                cursor: pointer;
            }
            input {
                accent-color: #1d4d3a;
            }
            dialog {
                padding: 12px;
                border: 0;
                border-radius: 18px;
            }
            dialog iframe {
                display: block;
                width: 620px;
                height: 75vh;
                margin-top: 8px;
                border: 0;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="/dev/preview/panel/index.bundle?platform=web&dev=true&lazy=false"></script>
    </body>
</html>
