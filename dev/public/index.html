<!doctype html>
<!--
  Expo injects the phone entry before the closing body tag. This page omits that tag, so that only
  the preview entry runs. test/layout/preview.spec.ts checks this.
-->
<html lang="zh-TW">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Preview</title>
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
      #controls {
        display: none;
        position: fixed;
        z-index: 1;
        top: 16px;
        left: 16px;
        gap: 8px;
        padding: 12px;
        border-radius: 12px;
        background: white;
        font: 14px sans-serif;
      }
      #controls label {
        display: grid;
      }
      @media (min-width: 1100px) {
        #controls {
          display: grid;
        }
      }
    </style>
    <script defer src="/dev/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true"></script>
  </head>
  <div id="root"></div>
  <form id="controls">
    <label>Time in Taiwan <input type="datetime-local" name="now" /></label>
    <label
      >System language
      <select name="language">
        <option value="zh">中文</option>
        <option value="en">English</option>
      </select></label
    >
    <label
      >System font scale
      <input type="number" name="fontScale" min="0.8" max="3" step="0.05" value="1"
    /></label>
    <button>Restart the app</button>
  </form>
</html>
