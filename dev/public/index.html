<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sayso</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no scroll bar track and no focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A browser scrolls a sheet's host to reveal a field while the sheet is sliding in, which
         misplaces the sheet and cancels taps. A clipped element cannot scroll. */
      div[style*='overflow: hidden;'] {
        overflow: clip !important;
      }
      /* Tailwind's reset greys an empty field, which axe reads as its placeholder's color. */
      :placeholder-shown {
        color: var(--placeholderTextColor) !important;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Be Vietnam Pro has no Chinese glyphs. A phone falls back to its sans-serif at that weight. */
      body {
        font-synthesis: none;
        --fallback-fonts: 'PingFang SC', 'Noto Sans CJK SC', 'Microsoft YaHei', sans-serif;
      }
      body .font-regular {
        font-family: BeVietnamPro_400Regular, var(--fallback-fonts);
        font-weight: 400;
      }
      body .font-medium {
        font-family: BeVietnamPro_500Medium, var(--fallback-fonts);
        font-weight: 500;
      }
      body .font-semibold {
        font-family: BeVietnamPro_600SemiBold, var(--fallback-fonts);
        font-weight: 600;
      }
      body .font-bold {
        font-family: BeVietnamPro_700Bold, var(--fallback-fonts);
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
