<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Beamdeck preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/tailwind.css" />
    <style>
      body {
        display: flex;
        gap: 24px;
        align-items: flex-start;
        padding: 20px;
        background: #26262f;
        color: #fff;
        font:
          13px system-ui,
          sans-serif;
        color-scheme: dark;
      }
      iframe {
        flex: none;
        border-radius: 24px;
        box-shadow: 0 0 0 6px #000;
        background: #0d0d1a;
      }
      aside {
        flex: none;
        width: 480px;
        height: calc(100vh - 40px);
        display: flex;
        flex-direction: column;
      }
      h2 {
        margin: 12px 0 6px;
        color: #aab0bd;
        font-weight: 700;
        text-transform: uppercase;
      }
      label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        padding: 3px 0;
      }
      select,
      #controls button {
        margin: 2px 4px 2px 0;
        padding: 4px 10px;
        border-radius: 6px;
        background: #44445c;
      }
      #external-display {
        position: relative;
        flex: none;
        width: 480px;
        min-height: 270px;
        overflow: hidden;
        background: #000;
      }
      #controls {
        overflow-y: auto;
      }
    </style>
  </head>
  <body>
    <iframe
      id="device"
      title="Beamdeck"
      src="/preview/app"
      width="390"
      height="844"
    ></iframe>
    <aside>
      <label>
        Device
        <select
          onchange="[device.width, device.height] = this.value.split('x')"
        >
          <option value="390x844">Phone</option>
          <option value="320x568">Small phone</option>
          <option value="844x390">Phone, landscape</option>
          <option value="1180x820">Tablet</option>
        </select>
      </label>
      <h2>External display</h2>
      <div id="external-display"></div>
      <div id="controls">The first build takes about a minute.</div>
    </aside>
  </body>
</html>
