<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Vitrine preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/preview/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/preview/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/preview/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Fraunces-SemiBold;
        src: url(/preview/fonts/Fraunces-SemiBold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/preview/fonts/MaterialDesignIcons.ttf);
      }

      body {
        display: flex;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
      }
      #phone {
        display: flex;
        flex: 1;
        min-width: 0;
        overflow: clip;
      }
      #phone input,
      #phone textarea {
        outline: none;
      }
      ::selection {
        background: #52d1ae66;
      }
      /* native-stack hides covered screens with display: none, on which FlashList can freeze. */
      #phone div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #panel {
        display: none;
      }

      @media (min-width: 800px) {
        body {
          align-items: center;
          justify-content: center;
          gap: 48px;
          background: light-dark(#d9d9e0, #26262a);
        }
        #phone {
          flex: none;
          width: 390px;
          height: min(844px, 100dvh - 32px);
          border-radius: 28px;
          box-shadow: 0 16px 48px #0003;
        }
        #panel {
          display: grid;
          gap: 16px;
          width: 300px;
          max-height: 100dvh;
          overflow: auto;
          font: 14px/1.4 Inter-Regular;
        }
        #panel h1 {
          margin: 0;
          font: 28px Fraunces-SemiBold;
        }
        #panel p {
          margin: 0;
        }
        #panel fieldset {
          display: grid;
          gap: 8px;
          margin: 0;
          padding: 12px;
          border: 1px solid #8886;
          border-radius: 12px;
        }
        #panel legend {
          font-family: Inter-SemiBold;
        }
        #panel button,
        #panel select,
        #panel input[type='text'] {
          min-width: 0;
          padding: 8px;
          border: 1px solid #8886;
          border-radius: 8px;
          font: inherit;
        }
      }
    </style>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel"></aside>
    <script src="/dev/preview/index.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
